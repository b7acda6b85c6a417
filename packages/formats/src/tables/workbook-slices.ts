// Cuts a workbook into small ones. read-excel-file parses a whole workbook in one go, which would freeze the
// screen for a large one, and inflates large parts in a Worker, which Hermes lacks.
import { DecodeUTF8, strFromU8, strToU8, zipSync } from 'fflate';

import { Refusal } from '@aqb/domain';

import { ROWS_PER_SLICE, type Checkpoint } from '../found';
import { joinBytes, unzipParts } from '../unzip';
import { showingNumbers } from './number-formats';

const SHEET_PART = /^xl\/worksheets\/[^/]+\.xml$/;
const STRINGS_PART = /^xl\/sharedStrings\.xml$/i;
const ROW_NUMBER = /(<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r="[A-Z]*)(\d+)/g;
const STRING_INDEX = /(\st="s"[^<>]*>\s*<(?:\w+:)?v>)(\d+)/g;

/** An XML part as its repeated elements, with what stands before and after them. */
async function elementsOf(pieces: Uint8Array[], element: string, parent: string, pause: () => unknown) {
  const boundary = new RegExp(`(?=<(?:\\w+:)?(?:${element}[\\s>/]))`);
  const items = [''];
  const decoder = new DecodeUTF8((text) => {
    for (const item of (items.pop() + text).split(boundary)) items.push(item);
  });
  for (const piece of pieces) {
    decoder.push(piece);
    await pause();
  }
  const last = items.pop() ?? '';
  const end = Math.max(0, last.search(new RegExp(`</(?:\\w+:)?${parent}>`)));
  if (items.length === 0) return { before: last, items, after: '' };
  return { before: items[0] ?? '', items: [...items.slice(1), last.slice(0, end)], after: last.slice(end) };
}

/** Each slice is an uncompressed workbook with every sheet, of which one holds rows, numbered from 1. */
export async function* workbookSlices(bytes: Uint8Array, checkpoint?: Checkpoint) {
  const parts = await unzipParts(bytes, /^xl\/(?:_rels\/|worksheets\/)?[^/]+\.(xml|rels)$/, () =>
    checkpoint?.(0),
  );
  if (!parts.has('xl/workbook.xml'))
    throw new Refusal('This file is not an Excel workbook. Save it as XLSX or CSV.');
  const names = [...parts.keys()];
  const sheetNames = names.filter((name) => SHEET_PART.test(name));
  const stringsName = names.find((name) => STRINGS_PART.test(name));
  const strings = await elementsOf(parts.get(stringsName ?? '') ?? [], 'si', 'sst', () => checkpoint?.(0));
  const frame: Record<string, Uint8Array> = {};
  for (const [name, pieces] of parts) {
    if (SHEET_PART.test(name)) frame[name] = strToU8('<worksheet><sheetData></sheetData></worksheet>');
    else if (name !== stringsName && !name.endsWith('calcChain.xml')) frame[name] = joinBytes(pieces);
  }
  const textOf = (name: string) => strFromU8(frame[name] ?? new Uint8Array());
  const showNumbers = showingNumbers(textOf('xl/workbook.xml'), textOf('xl/styles.xml'));

  for (const [nth, name] of sheetNames.entries()) {
    const sheet = await elementsOf(parts.get(name) ?? [], 'row', 'sheetData', () =>
      checkpoint?.(nth / sheetNames.length),
    );
    const before = sheet.before.replace(/<(?:\w+:)?dimension[^<>]*\/>/, '');
    for (let start = 0; start < sheet.items.length; start += ROWS_PER_SLICE) {
      await checkpoint?.((nth + start / sheet.items.length) / sheetNames.length);
      const used: string[] = [];
      let rowsAbove: number | undefined;
      const rows = sheet.items
        .slice(start, start + ROWS_PER_SLICE)
        .join('')
        .replace(
          ROW_NUMBER,
          (_, opening: string, row: string) => opening + (Number(row) - (rowsAbove ??= Number(row) - 1)),
        )
        .replace(
          STRING_INDEX,
          (_, opening: string, index: string) =>
            opening + (used.push(strings.items[Number(index)] ?? '<si/>') - 1),
        );
      const slice = { ...frame, [name]: strToU8(before + showNumbers(rows) + sheet.after) };
      if (stringsName) slice[stringsName] = strToU8(strings.before + used.join('') + strings.after);
      yield { archive: zipSync(slice, { level: 0 }).slice().buffer, rowsAbove: rowsAbove ?? start };
    }
  }
}
