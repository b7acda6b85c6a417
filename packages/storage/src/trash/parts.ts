// Trash entries for records that are otherwise deleted without one, such as the attempts that a restore removes.
import { declarationOf, isTrashable, type Label, RECORD_KINDS, type RecordKind } from '@aqb/domain';

import { joinSql, listOf, raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { openTrashEntry } from '../core/trash-entries';
import { restampPages } from '../notes/paper';

const PART_KINDS = RECORD_KINDS.filter((kind) => !isTrashable(kind));

/** One that has changed since it was filed has been brought back, and perhaps deleted again in the usual way. */
const stillInTrash = (kind: RecordKind) => sql`
  FROM trashedParts AS part CROSS JOIN ${raw(kind)} AS it ON it.id = part.id
  WHERE part.kind = ${kind} AND it.deleted AND it.updatedAt = part.updatedAt`;

/** With the columns that `listTrash` reads for the other entries. */
export const PARTS_IN_TRASH = joinSql(
  PART_KINDS.map((kind) => {
    const bankId = kind === 'attempts' ? 'bankId' : 'NULL';
    const workspaceId = declarationOf(kind).owner === 'workspaceId' ? 'workspaceId' : 'NULL';
    return sql`SELECT part.trashId, ${raw(bankId)}, ${raw(workspaceId)}, 0 ${stillInTrash(kind)}`;
  }),
  ' UNION ALL ',
);

/** Which records share an entry, and its label as JSON. */
function entriesOf(kind: RecordKind): { groupBy: string; label: Sql } {
  if (kind === 'noteElements') {
    const title = sql`(SELECT title FROM notes WHERE id = noteId)`;
    return {
      groupBy: 'noteId, type',
      label: sql`json_object('code', 'elementsInTrash', 'type', type, 'count', count(*), 'title', ${title})`,
    };
  }
  if ('name' in declarationOf(kind).fields)
    return { groupBy: 'id', label: sql`json_object('code', 'text', 'text', name)` };
  return {
    groupBy: kind === 'attempts' ? 'bankId' : 'deleted',
    label: sql`json_object('code', 'recordsInTrash', 'kind', ${kind}, 'count', count(*))`,
  };
}

/** `ids` have just been deleted, and still have their content. */
export async function fileParts(tx: Transaction, kind: RecordKind, ids: readonly number[]): Promise<void> {
  if (ids.length === 0) return;
  const { groupBy, label } = entriesOf(kind);
  const groups = await tx.all<Record<'label' | 'ids', string>>(sql`
    SELECT ${label} AS label, json_group_array(id) AS ids FROM ${raw(kind)} WHERE id IN ${listOf(ids)} GROUP BY ${raw(groupBy)}`);
  for (const group of groups) {
    const trashId = await openTrashEntry(tx, kind, JSON.parse(group.label) as Label);
    await tx.run(sql`
      INSERT OR REPLACE INTO trashedParts (kind, id, updatedAt, trashId)
      SELECT ${kind}, id, updatedAt, ${trashId} FROM ${raw(kind)} WHERE id IN (SELECT value FROM json_each(${group.ids}))`);
  }
}

const inEntries = (kind: RecordKind, entryIds: readonly number[]) =>
  sql`id IN (SELECT it.id ${stillInTrash(kind)} AND part.trashId IN ${listOf(entryIds)})`;

const forgetParts = (tx: Transaction, entryIds: readonly number[]) =>
  tx.run(sql`DELETE FROM trashedParts WHERE trashId IN ${listOf(entryIds)}`);

export const restampPagesOf = async (tx: Transaction, elementIds: readonly number[]): Promise<void> =>
  restampPages(
    tx,
    await tx.column(sql`SELECT DISTINCT noteId FROM noteElements WHERE id IN ${listOf(elementIds)}`),
  );

/** Resolves to whether the entry held any. */
export async function restoreParts(tx: Transaction, entryId: number): Promise<boolean> {
  const kind = await tx.value<RecordKind>(sql`SELECT kind FROM trash WHERE id = ${entryId}`);
  if (!kind || isTrashable(kind)) return false;
  const ids = await tx.update(kind, inEntries(kind, [entryId]), { deleted: false });
  if (kind === 'noteElements') await restampPagesOf(tx, ids);
  await forgetParts(tx, [entryId]);
  return ids.length > 0;
}

/** An element lets go of its image or clip. */
export async function purgeParts(tx: Transaction, entryIds: readonly number[]): Promise<void> {
  await tx.update('noteElements', inEntries('noteElements', entryIds), { element: 'null' });
  await forgetParts(tx, entryIds);
}
