// Reads JSON or JSON Lines as one table, whose columns are then worked out like those of any sheet.
import { Refusal } from '@aqb/domain';

import type { Checkpoint } from '../../found';
import { tableOf } from '../columns';
import type { Table } from '../table';
import { parseJson } from './parse';
import { findRecords } from './records';
import { plainRows, rowsOfRecords } from './rows';

export async function readJson(text: string, checkpoint?: Checkpoint): Promise<Table> {
  const root = await parseJson(text, checkpoint);
  const plain = plainRows(root);
  if (plain) return tableOf(plain);
  const rows = await rowsOfRecords(await findRecords(root, checkpoint), checkpoint);
  if (rows.length < 2) throw new Refusal('This JSON file holds no list of questions.');
  return tableOf(rows, { header: 0, width: rows[0]?.cells.length });
}
