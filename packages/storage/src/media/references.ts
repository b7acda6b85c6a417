// Finds the media that a database refers to. It reads every text column, so a new table needs no line here.
import { type MediaId, mediaIdsIn } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { raw, sql } from '../core/sql';

const ROWS_PER_QUERY = 4_000;
const MATCHES_PER_QUERY = 200;

interface Table {
  name: string;
  /** An expression for all the text in a row. */
  text: string;
  withoutRowid: number;
}

/** The list of files and sync's bookkeeping name media without needing it. */
const tablesWithText = (db: Reader): Promise<Table[]> =>
  db.all(sql`
    SELECT tables.name, tables.wr AS withoutRowid,
      group_concat('coalesce("' || columns.name || '", '''')', ' || '' '' || ') AS text
    FROM pragma_table_list AS tables JOIN pragma_table_info(tables.name) AS columns
    WHERE tables.schema = 'main' AND tables.type = 'table' AND columns.type = 'TEXT' AND columns.name <> 'uuid'
      AND tables.name NOT IN ('media', 'mediaCopies', 'unsynced') AND tables.name NOT LIKE 'sync%' AND tables.name NOT LIKE 'sqlite%'
    GROUP BY tables.name`);

async function scanTable(db: Reader, { name, text, withoutRowid }: Table, onText: (text: string) => void) {
  const matching = raw(`FROM "${name}" WHERE instr(${text}, 'media:')`);
  if (withoutRowid) return (await db.column<string>(sql`SELECT ${raw(text)} ${matching}`)).forEach(onText);

  const firstAfter = (rowid: number) =>
    db.value<number>(sql`SELECT min(rowid) FROM "${raw(name)}" WHERE rowid > ${rowid}`);
  for (let start = await firstAfter(Number.MIN_SAFE_INTEGER); start !== null;) {
    const end = start + ROWS_PER_QUERY;
    const rows = await db.all<{ at: number; text: string }>(sql`
      SELECT rowid AS at, ${raw(text)} AS text ${matching} AND rowid BETWEEN ${start} AND ${end}
      ORDER BY rowid LIMIT ${MATCHES_PER_QUERY}`);
    rows.forEach((row) => onText(row.text));
    start = await firstAfter(rows[MATCHES_PER_QUERY - 1]?.at ?? end);
  }
}

/** In any record, version, snapshot, draft, undo step or Trash item. */
export async function referencedMedia(db: Reader): Promise<Set<MediaId>> {
  const found = new Set<MediaId>();
  for (const table of await tablesWithText(db)) {
    await scanTable(db, table, (text) => mediaIdsIn(text).forEach((id) => found.add(id)));
  }
  return found;
}
