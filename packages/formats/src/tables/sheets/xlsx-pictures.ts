// Finds which cell each picture of an XLSX file belongs to. It may float over the sheet, or be a cell's value.
import { childOf, childrenOf, descendantsOf, textOf, type XmlElement, type Zip } from '../../containers';
import type { Loss } from '../cell-markup';
import { entriesById, linksOf, xmlAt } from './xlsx-parts';

/** In EMU, where a sheet sets them. */
export interface CellSizes {
  heights: Map<number, number>;
  widths: { first: number; last: number; width: number }[];
}

export const EMU = { point: 12_700, character: 66_675 };
const USUAL = { height: 15 * EMU.point, width: 9 * EMU.character };

const embeddedIn = (element: XmlElement) => descendantsOf(element, 'blip')[0]?.attributes.embed;

/** The row or column that holds most of a picture, which often starts a little before its own cell. */
function mainPlace(anchor: XmlElement, axis: 'row' | 'col', sizeOf: (place: number) => number): number {
  const value = (end: string, name: string) => Number(textOf(childOf(anchor, end, name)) || NaN);
  const [from, to] = [value('from', axis), value('to', axis)];
  const inFirst = sizeOf(from) - value('from', `${axis}Off`);
  if (Number.isNaN(to)) {
    const extent = Number(childOf(anchor, 'ext')?.attributes[axis === 'row' ? 'cy' : 'cx']);
    return inFirst < Math.min(extent, sizeOf(from)) / 4 ? from + 1 : from;
  }
  const inNext = to > from + 1 ? sizeOf(from + 1) : to > from ? value('to', `${axis}Off`) : 0;
  return inNext > 2 * inFirst ? from + 1 : from;
}

/** Text boxes and buttons are about the sheet. A hidden shape stands for a control, or for an embedded object. */
function lossIn(anchor: XmlElement, hasObjects: boolean): Loss | undefined {
  const has = (name: string) => descendantsOf(anchor, name).length > 0;
  if (has('oMath')) return 'lostEquation';
  const isDrawn = (shape: XmlElement) =>
    !shape.attributes.macro &&
    !childOf(shape, 'nvSpPr', 'cNvSpPr')?.attributes.txBox &&
    (hasObjects || !childOf(shape, 'nvSpPr', 'cNvPr')?.attributes.hidden);
  return has('graphicFrame') || has('cxnSp') || descendantsOf(anchor, 'sp').some(isDrawn)
    ? 'lostFigure'
    : undefined;
}

export async function floatingPictures(zip: Zip, sheetEntry: string, { heights, widths }: CellSizes) {
  const links = await linksOf(zip, sheetEntry);
  const hasObjects = links.some(({ kind }) => kind === 'oleObject');
  const drawing = links.find(({ kind }) => kind === 'drawing')?.entry;
  if (!drawing) return [];
  const entries = entriesById(await linksOf(zip, drawing));
  const widthOf = (column: number) =>
    widths.find(({ first, last }) => column >= first && column <= last)?.width ?? USUAL.width;
  const root = await xmlAt(zip, drawing);
  const anchors = ['twoCellAnchor', 'oneCellAnchor'].flatMap((name) => descendantsOf(root, name));
  return anchors.map((anchor) => ({
    row: mainPlace(anchor, 'row', (row) => heights.get(row) ?? USUAL.height),
    column: mainPlace(anchor, 'col', widthOf),
    entries: descendantsOf(anchor, 'pic').map((picture) => entries.get(embeddedIn(picture))),
    loss: lossIn(anchor, hasObjects),
  }));
}

/** By what a cell says: Excel gives a number in its `vm` attribute, and WPS a name in a `DISPIMG` formula. */
export async function picturesInCells(zip: Zip): Promise<Map<string, string | undefined>> {
  const found = new Map<string, string | undefined>();
  const named = entriesById(await linksOf(zip, 'xl/cellimages.xml'));
  for (const picture of descendantsOf(await xmlAt(zip, 'xl/cellimages.xml'), 'pic'))
    found.set(descendantsOf(picture, 'cNvPr')[0]?.attributes.name ?? '', named.get(embeddedIn(picture)));

  const linksEntry = 'xl/richData/richValueRel.xml';
  if (!zip.has(linksEntry)) return found;
  const entries = entriesById(await linksOf(zip, linksEntry));
  const links = childrenOf(await xmlAt(zip, linksEntry));
  const values = childrenOf(await xmlAt(zip, 'xl/richData/rdrichvalue.xml'));
  const metadata = await xmlAt(zip, 'xl/metadata.xml');
  const blocks = descendantsOf(metadata, 'rvb');
  for (const [at, record] of descendantsOf(childOf(metadata, 'valueMetadata'), 'rc').entries()) {
    const value = values[Number(blocks[Number(record.attributes.v)]?.attributes.i)];
    found.set(`${at + 1}`, entries.get(links[Number(textOf(childOf(value, 'v')) || NaN)]?.attributes.id));
  }
  return found;
}
