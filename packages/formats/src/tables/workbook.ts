// Reads every sheet of an XLSX workbook as rows of text.
import { Refusal } from '@aqb/domain';

import type { Checkpoint } from '../found';
import { tableOf } from './columns';
import { filledCells, type Row, type Table } from './table';
import { workbookSlices } from './workbook-slices';

/** Excel keeps 15 digits; beyond them is binary noise, as in 0.30000000000000004. */
const numberAsShown = (stored: string) => String(Number(Number(stored).toPrecision(15)));

function cellText(cell: unknown): string {
  if (cell instanceof Date) {
    const [day = '', time = ''] =
      new Date(Math.round(cell.getTime() / 1000) * 1000).toJSON()?.split(/T|\./) ?? [];
    // A time of day, which is what Excel makes of "2:30", lies on its day zero.
    return [day < '1900' ? '' : day, time.replace(/:00$/, '').replace(/^00:00$/, '')].join(' ').trim();
  }
  if (typeof cell === 'boolean') return cell ? 'TRUE' : 'FALSE';
  return String(cell ?? '').replace(/\r\n?/g, '\n');
}

export async function readWorkbook(bytes: Uint8Array, checkpoint?: Checkpoint): Promise<Table[]> {
  const { default: readSheets } = await import('read-excel-file/universal');
  const rowsBySheet = new Map<string, Row[]>();
  for await (const { archive, rowsAbove } of workbookSlices(bytes, checkpoint)) {
    const sheets = await readSheets(archive, { parseNumber: numberAsShown, trim: false }).catch(() => {
      throw new Refusal('This workbook could not be read. Save it again as XLSX or CSV.');
    });
    for (const { sheet, data } of sheets) {
      if (!rowsBySheet.has(sheet)) rowsBySheet.set(sheet, []);
      const rows = data.map((cells, index) => ({ line: rowsAbove + index + 1, cells: cells.map(cellText) }));
      rowsBySheet.get(sheet)?.push(...rows.filter((row) => filledCells(row).length > 0));
    }
  }
  return [...rowsBySheet].flatMap(([sheet, rows]) => {
    // A slice is only as wide as its own widest row.
    const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
    for (const { cells } of rows) while (cells.length < width) cells.push('');
    return rows.length > 0 ? tableOf(rows, sheet) : [];
  });
}
