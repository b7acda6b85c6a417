// Reads records in the form that they have in archives and on the server.
import { fieldsOf, isLink, type PortableRecord, type RecordKind, withLinkId } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { listOf, raw, sql } from '../core/sql';
import { fromColumn } from './columns';
import { translateReferences } from './translation';

/** By local id, in that order. Ids that name no row are left out. */
export async function readRecords(
  db: Reader,
  kind: RecordKind,
  ids: readonly number[],
): Promise<Map<number, PortableRecord>> {
  const fields = fieldsOf(kind);
  const columns = fields.map(({ name }) => (name === 'id' && !isLink(kind) ? 'uuid AS id' : name));
  const rows = await db.all<Record<string, unknown> & { localId: number }>(sql`
    SELECT id AS localId, ${raw(columns.join())} FROM ${raw(kind)} WHERE ${raw(kind)}.id IN ${listOf(ids)} ORDER BY localId`);
  const records = await translateReferences(
    kind,
    rows.map((row) =>
      Object.fromEntries(fields.map((field) => [field.name, fromColumn(field, row[field.name])])),
    ),
    (target, keys) =>
      db.json(
        sql`SELECT json_group_array(json_array(id, uuid)) FROM ${raw(target)} WHERE id IN ${listOf(keys)}`,
      ),
  );
  return new Map(
    rows.map(({ localId }, index) => [localId, withLinkId(kind, records[index] as PortableRecord)]),
  );
}
