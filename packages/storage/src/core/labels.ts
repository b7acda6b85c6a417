// Reads rows whose `label` column holds a label as JSON.
import type { Label } from '@aqb/domain';

import type { Reader } from './reader';
import type { Sql } from './sql';

const decode = (text: string): Label =>
  text.startsWith('{"') ? (JSON.parse(text) as Label) : { code: 'text', text };

export async function readLabelled<Row extends { label: Label }>(db: Reader, query: Sql): Promise<Row[]> {
  const rows = await db.all<{ label: string }>(query);
  return rows.map((row) => ({ ...row, label: decode(row.label) }) as Row);
}
