// Reads an XLSX workbook as a stream of cells.
import { childOf, childrenOf, eachElement, openZip, streamXml, textOf } from '../../containers';
import type { XmlAttributes, XmlElement, XmlSource } from '../../containers';
import { stepOf, type Checkpoint } from '../../found';
import type { ByteSource } from '../../reader';
import { showGeneral } from './numbers';
import { lookOf, textOfRuns, Workbook, type CellText, type Sheet } from './sheet';
import type { ShowPicture } from './workbook-content';
import { entriesById, linksOf, xmlAt } from './xlsx-parts';
import { EMU, floatingPictures, picturesInCells, type CellSizes } from './xlsx-pictures';
import { cellStylesOf, fontOf, type CellStyle } from './xlsx-styles';

const WORKBOOK_ENTRY = 'xl/workbook.xml';
const MOST_COLUMN_WIDTHS = 1_000;

/** Excel writes characters that XML forbids as `_x000D_`. */
const unescaped = (text: string) =>
  text.includes('_x')
    ? text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    : text;

/** A shared or inline string, without its phonetic guides. */
function stringOf(item: XmlElement): CellText {
  const runs = childrenOf(item).flatMap((part) => {
    if (part.name !== 't' && part.name !== 'r') return [];
    const properties = childOf(part, 'rPr');
    return {
      text: unescaped(textOf(part.name === 't' ? part : childOf(part, 't'))),
      font: properties && fontOf(properties),
    };
  });
  return textOfRuns(runs);
}

/** `C7` is row 6 and column 2. */
function placeOf(reference: string): { row: number; column: number } {
  let [column, at] = [0, 0];
  for (; reference.charCodeAt(at) >= 65 && at < 3; at++) column = column * 26 + reference.charCodeAt(at) - 64;
  return { row: Number(reference.slice(at)) - 1, column: column - 1 };
}

interface Shared {
  strings: CellText[];
  styles: CellStyle[];
  /** The Markdown for a picture that is a cell's value. */
  pictureFor(key: string): string;
}

function cellTextOf(
  { t: type, s: style, vm }: XmlAttributes,
  value: string,
  shared: Shared,
): CellText | undefined {
  const picture = vm ?? (type === 's' ? undefined : /DISPIMG\("([^"]+)"/.exec(value)?.[1]);
  if (picture) return { text: shared.pictureFor(picture) };
  if (value === '' || type === 'e') return undefined;
  if (type === 's') return shared.strings[Number(value)];
  if (type === 'b') return { text: value === '0' ? 'FALSE' : 'TRUE' };
  if (type === 'd') return { text: value.replace(/T00:00:00.*/, '') };
  if ((type && type !== 'n') || Number.isNaN(Number(value))) return { text: unescaped(value) };
  return { text: (shared.styles[Number(style)]?.showNumber ?? showGeneral)(Number(value)) };
}

async function readCells(xml: XmlSource, sheet: Sheet, shared: Shared): Promise<CellSizes> {
  const sizes: CellSizes = { heights: new Map(), widths: [] };
  let [row, column] = [-1, -1];
  let cell: XmlAttributes = {};
  let value = '';
  let inValue = false;
  /** The open elements of an inline string. */
  const open: XmlElement[] = [];
  let inline: CellText | undefined;

  await streamXml(xml, {
    open(name, attributes) {
      if (name === 'is' || open.length > 0) {
        const element = { name, attributes: name === 't' || name === 'is' ? {} : attributes(), children: [] };
        open.at(-1)?.children.push(element);
        open.push(element);
      } else if (name === 'c') {
        [cell, value, inline] = [attributes(), '', undefined];
        column = cell.r ? placeOf(cell.r).column : column + 1;
      } else if (name === 'v') inValue = true;
      else if (name === 'row') {
        const { r, ht } = attributes();
        [row, column] = [r ? Number(r) - 1 : row + 1, -1];
        if (ht) sizes.heights.set(row, Number(ht) * EMU.point);
      } else if (name === 'col' && sizes.widths.length < MOST_COLUMN_WIDTHS) {
        const { min, max, width } = attributes();
        sizes.widths.push({
          first: Number(min) - 1,
          last: Number(max) - 1,
          width: Number(width) * EMU.character,
        });
      } else if (name === 'mergeCell') {
        const [first, last] = (attributes().ref ?? '').split(':').map(placeOf);
        if (first && last) sheet.merge(first.row, first.column, last.row);
      }
    },
    text(text) {
      if (inValue) value += text;
      else open.at(-1)?.children.push(text);
    },
    close(name) {
      inValue = false;
      const element = open.pop();
      if (element && open.length === 0) inline = stringOf(element);
      if (name !== 'c') return;
      const shown = inline ?? cellTextOf(cell, value, shared);
      const style = shared.styles[Number(cell.s ?? 0)];
      if (shown) sheet.add(row, column, shown.text, lookOf(shown.look ?? style?.font, style?.fill));
    },
  });
  return sizes;
}

export async function readXlsx(
  file: ByteSource,
  checkpoint: Checkpoint | undefined,
  showPicture: ShowPicture,
): Promise<Workbook> {
  const zip = await openZip(file);
  const links = await linksOf(zip, WORKBOOK_ENTRY);
  const entryOfKind = (kind: string) => links.find((link) => link.kind === kind)?.entry ?? `xl/${kind}.xml`;
  const book = await xmlAt(zip, WORKBOOK_ENTRY);
  const listed = childrenOf(childOf(book, 'sheets'));
  const steps = listed.length + 1;

  const strings: CellText[] = [];
  const stringsEntry = entryOfKind('sharedStrings');
  if (zip.has(stringsEntry)) {
    const xml = zip.chunks(stringsEntry, stepOf(checkpoint, 0, steps));
    await eachElement(
      xml,
      (name) => name === 'si',
      (item) => strings.push(stringOf(item)),
    );
  }
  const countsFrom1904 = /^(1|true)$/.test(childOf(book, 'workbookPr')?.attributes.date1904 ?? '');
  const styles = cellStylesOf(await xmlAt(zip, entryOfKind('styles')), countsFrom1904);
  const inCells = await picturesInCells(zip);
  const shown = (entry?: string) =>
    showPicture(entry ? { name: entry, read: () => zip.read(entry) } : undefined);
  const shared: Shared = { strings, styles, pictureFor: (key) => shown(inCells.get(key)) };

  const workbook = new Workbook();
  const entries = entriesById(links);
  const read = new Set<string>();
  for (const [nth, { attributes }] of listed.entries()) {
    const { name = '', id, state = 'visible' } = attributes;
    const entry = entries.get(id);
    if (state !== 'visible') workbook.hiddenSheets.push(name);
    if (state !== 'visible' || !entry || read.has(entry)) continue;
    read.add(entry);
    const sheet = workbook.addSheet(name);
    const sizes = await readCells(zip.chunks(entry, stepOf(checkpoint, nth + 1, steps)), sheet, shared);
    for (const { row, column, entries: pictures, loss } of await floatingPictures(zip, entry, sizes)) {
      for (const picture of pictures) sheet.add(row, column, shown(picture));
      if (loss) sheet.addLoss(row, column, loss);
    }
  }
  return workbook;
}
