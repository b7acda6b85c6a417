// Finds which cell each picture of an XLSX file belongs to. It may float over the sheet, or be a cell's value.
import { childOf, childrenOf, descendantsOf, textOf, type XmlElement, type Zip } from '../../containers';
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

export async function floatingPictures(zip: Zip, sheetEntry: string, { heights, widths }: CellSizes) {
  const drawing = (await linksOf(zip, sheetEntry)).find(({ kind }) => kind === 'drawing')?.entry;
  if (!drawing) return [];
  const entries = entriesById(await linksOf(zip, drawing));
  const widthOf = (column: number) =>
    widths.find(({ first, last }) => column >= first && column <= last)?.width ?? USUAL.width;
  return childrenOf(await xmlAt(zip, drawing)).flatMap((anchor) =>
    descendantsOf(anchor, 'pic').map((picture) => ({
      row: mainPlace(anchor, 'row', (row) => heights.get(row) ?? USUAL.height),
      column: mainPlace(anchor, 'col', widthOf),
      entry: entries.get(embeddedIn(picture)),
    })),
  );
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
