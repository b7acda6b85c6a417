// Reads the tables of a web page, which is what many sites hand out as .xls.
import { childrenOf, descendantsOf, type XmlElement } from '../../containers';
import { ROWS_PER_SLICE, type Checkpoint } from '../../found';
import { LINES, PARAGRAPHS, parseHtml } from '../../html/parse';
import type { OpenedFile } from '../../reader';
import { pictureNamed } from '../cell-markup';
import { MAX_COLUMNS } from '../table';
import { textOfRuns, Workbook, type Font, type Sheet } from './sheet';

const SCRIPTS = new Map<string, Font>([
  ['sup', { look: '', script: '^' }],
  ['sub', { look: '', script: '_' }],
]);

function runsOf(node: XmlElement | string, font?: Font): { text: string; font?: Font }[] {
  if (typeof node === 'string') return [{ text: node.replace(/[ \t\n]+/g, ' '), font }];
  const { name, attributes, children } = node;
  if (name === 'img') return [{ text: attributes.src ? pictureNamed(attributes.src) : '' }];
  if (name === 'script' || name === 'style') return [];
  const runs = children.flatMap((child) => runsOf(child, SCRIPTS.get(name) ?? font));
  return name === 'br' || LINES.has(name) || PARAGRAPHS.has(name) ? [...runs, { text: '\n' }] : runs;
}

async function readCells(table: XmlElement, sheet: Sheet, checkpoint?: Checkpoint): Promise<void> {
  /** For each column, the last row that a cell from above reaches. */
  const coveredTo: number[] = [];
  const rows = descendantsOf(table, 'tr');
  for (const [row, cells] of rows.entries()) {
    if (row % ROWS_PER_SLICE === 0) await checkpoint?.(row / rows.length);
    let column = 0;
    for (const cell of childrenOf(cells)) {
      while ((coveredTo[column] ?? -1) >= row) column++;
      const lastRow = row + (Number(cell.attributes.rowspan) || 1) - 1;
      sheet.add(row, column, textOfRuns(runsOf(cell)).text.trim());
      sheet.merge(row, column, lastRow);
      const end = column + Math.max(1, Number(cell.attributes.colspan) || 1);
      for (; column < Math.min(end, MAX_COLUMNS); column++) coveredTo[column] = lastRow;
      column = end;
    }
  }
}

export async function readWebTables(file: OpenedFile, checkpoint?: Checkpoint): Promise<Workbook> {
  const workbook = new Workbook();
  for (const table of descendantsOf(parseHtml(await file.text()), 'table'))
    await readCells(table, workbook.addSheet(`Sheet${workbook.sheets.length + 1}`), checkpoint);
  return workbook;
}
