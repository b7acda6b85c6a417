// Turns a table's rows into questions, following its column roles. A row of one cell may head or introduce others.
import { escapePlainText, LIMITS } from '@aqb/domain';

import { kindNamed } from '../answers';
import { ROWS_PER_SLICE, strayText, type Checkpoint, type FoundQuestion } from '../found';
import { NO_PICTURES, type TablePictures } from './cell-markup';
import { EntryCells, type Entry } from './entries';
import { asks, lengthOf } from './layout/profile';
import { entryReader, type Section } from './read-entry';
import { filledCells, sampleOf, shareOf, type ColumnRole, type Row, type Table } from './table';

export { whatIsMissing } from './columns';

const SETTINGS: ColumnRole[] = ['ignored', 'reference', 'type', 'folder'];
const MARKDOWN_RULE = /^:?-{3,}:?$/;
const LONGEST_HEADING = 80;
/** A text with more questions under it than this is more likely an instruction than their case. */
const MOST_UNDER_A_CASE = 10;
const RANGE = /(\d+)\s*(?:[-–—~～至]|to|and)\s*(\d+)/;

/** The text of a row that fills one cell. */
function loneCell({ cells }: Row): string | undefined {
  let lone: string | undefined;
  for (const cell of cells) {
    if (!cell || cell === lone || !cell.trim()) continue;
    if (lone !== undefined) return undefined;
    lone = cell;
  }
  return lone?.trim();
}

/** How many of the questions under a text it belongs to. */
function reachOf(text: string, below: Entry[]): number {
  const untilNext = [...below.map((entry) => entry.length === 1 && !!loneCell(entry[0])), true].indexOf(true);
  const [, first, last] = RANGE.exec(text.slice(0, 40)) ?? RANGE.exec(text.slice(-25)) ?? [];
  const named = /question|item|题|題|pregunta|frage|câu/i.test(text) ? Number(last) - Number(first) + 1 : NaN;
  if (named > 1 && named <= untilNext) return named;
  return untilNext <= MOST_UNDER_A_CASE ? untilNext : 0;
}

export async function readTable(
  table: Table,
  checkpoint?: Checkpoint,
  pictures: TablePictures = NO_PICTURES,
): Promise<FoundQuestion[]> {
  const sample = sampleOf(table.rows, table.header);
  const cells = new EntryCells(table, sample);
  const read = entryReader(table, cells, sample, pictures);
  const names = table.rows[table.header]?.cells;
  const body = table.rows
    .slice(table.header + 1)
    .filter((row, at) => at > 0 || !filledCells(row).every((cell) => MARKDOWN_RULE.test(cell.trim())))
    .filter((row) => !names?.every((name, column) => name === (row.cells[column] ?? '')));
  const entries = cells.entriesOf(body);
  // Among cards, a lone cell is a card without its back.
  const hasSections =
    table.cells !== 'exported' &&
    (table.roles.includes('option') || shareOf(sample, (row) => filledCells(row).length > 2) > 0.4);

  const results: FoundQuestion[] = [];
  const add = (result: FoundQuestion) =>
    results.push(table.sheet ? Object.assign(result, { sheet: table.sheet }) : result);
  const addStray = (row: Row) =>
    add(strayText(row.line, escapePlainText(filledCells(row).join('\n').slice(0, LIMITS.fieldLength))));
  const above = table.rows.slice(0, Math.max(0, table.header));
  for (const row of above) if (filledCells(row).length > Math.max(1, table.roles.length / 2)) addStray(row);

  // A template's unused rows may still have their number, type and points.
  const isUnused = (row: Row) =>
    table.roles.includes('stem') &&
    row.cells.every(
      (cell, column) => !cell || (cell.length <= 20 && SETTINGS.includes(table.roles[column] ?? 'stem')),
    );

  const section: Section = { kind: kindNamed((above.map(loneCell).at(-1) ?? '').slice(0, 20)) };
  let caseEndsAt = 0;
  for (const [at, entry] of entries.entries()) {
    if (at % ROWS_PER_SLICE === 0) await checkpoint?.(at / entries.length);
    if (at === caseEndsAt) section.passage = undefined;
    const [row] = entry;
    const lone = entry.length === 1 ? loneCell(row) : undefined;
    // A template's unused rows hold only their number.
    if (lone && /^\d+$/.test(lone) && !cells.text(entry, 'stem')) continue;
    if (lone && hasSections && at + 1 < entries.length && !/[?？]$/.test(lone)) {
      const isShort = lengthOf(lone.slice(0, 200)) <= LONGEST_HEADING;
      const reach = isShort ? 0 : reachOf(lone, entries.slice(at + 1, at + 2 + MOST_UNDER_A_CASE));
      if (reach > 0) [section.passage, caseEndsAt] = [lone, at + 1 + reach];
      const isHeading = isShort && !asks(lone.replace(/[:：]$/, ''));
      if (isHeading)
        Object.assign(
          section,
          kindNamed(lone) ? { kind: kindNamed(lone) } : { heading: lone, kind: undefined },
        );
      if (reach > 0 || isHeading) continue;
    }
    const result = read(entry, section);
    // Without a question's text, the row is shown whole, ignored columns too.
    if (result.question.stem || result.question.correctKeys.length > 0) add(result);
    else if (lone || !isUnused(row)) addStray(row);
  }
  return results;
}
