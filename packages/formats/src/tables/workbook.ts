// Reads every sheet of an XLSX workbook as rows of text.
import { Zip, ZipPassThrough } from 'fflate';

import { Refusal } from '@aqb/domain';

import type { Checkpoint } from '../found';
import { joinBytes, unzipParts } from '../unzip';
import { tableOf } from './columns';
import { filledCells, type Table } from './table';

/** read-excel-file inflates large parts in a Worker, which Hermes lacks, so it is handed them uncompressed. */
async function uncompressed(bytes: Uint8Array, checkpoint?: Checkpoint): Promise<ArrayBuffer> {
  const parts = await unzipParts(bytes, /^xl\/.*\.(xml|rels)$/, checkpoint);
  if (!parts.has('xl/workbook.xml')) throw new Refusal('This file is not an Excel workbook. Save it as XLSX or CSV.');
  const output: Uint8Array[] = [];
  const archive = new Zip((_error, piece) => output.push(piece));
  for (const [name, pieces] of parts) {
    const part = new ZipPassThrough(name);
    archive.add(part);
    for (const piece of pieces) {
      part.push(piece);
      await checkpoint?.(1);
    }
    part.push(new Uint8Array(), true);
  }
  archive.end();
  return joinBytes(output).buffer;
}

/** Excel keeps 15 digits; beyond them is binary noise, as in 0.30000000000000004. */
const numberAsShown = (stored: string) => String(Number(Number(stored).toPrecision(15)));

function cellText(cell: unknown): string {
  if (cell instanceof Date) {
    const [day = '', time = ''] = new Date(Math.round(cell.getTime() / 1000) * 1000).toJSON()?.split(/T|\./) ?? [];
    // A time of day, which is what Excel makes of "2:30", lies on its day zero.
    return [day < '1900' ? '' : day, time.replace(/:00$/, '').replace(/^00:00$/, '')].join(' ').trim();
  }
  if (typeof cell === 'boolean') return cell ? 'TRUE' : 'FALSE';
  return String(cell ?? '').replace(/\r\n?/g, '\n');
}

export async function readWorkbook(bytes: Uint8Array, checkpoint?: Checkpoint): Promise<Table[]> {
  const { default: readSheets } = await import('read-excel-file/universal');
  const archive = await uncompressed(bytes, (done) => checkpoint?.(done / 2));
  const sheets = await readSheets(archive, { parseNumber: numberAsShown, trim: false }).catch(() => {
    throw new Refusal('This workbook could not be read. Save it again as XLSX or CSV.');
  });
  const tables: Table[] = [];
  for (const { sheet, data } of sheets) {
    await checkpoint?.(1);
    const rows = data.map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) }));
    const filled = rows.filter((row) => filledCells(row).length > 0);
    if (filled.length > 0) tables.push(tableOf(filled, sheet));
  }
  return tables;
}
