// The workspace that a fresh install starts with. Until it is used, no other device hears of it, and those that
// were never renamed become one wherever they meet.
import { contentsOf, type RecordKind } from '@aqb/domain';

import { updating } from '../core/batches';
import { idsWhere } from '../core/ids';
import { type Key, referringFieldsOf, type Translate, translateField } from '../core/references';
import { joinSql, listOf, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { readMergedWorkspaces } from './workspaces';

const IS_EMPTY = joinSql(
  contentsOf('workspaces').map(({ kind, field }) =>
    raw(`NOT EXISTS (SELECT 1 FROM ${kind} WHERE ${field} = it.id)`),
  ),
  ' AND ',
);

export const UNTOUCHED_STARTERS = sql`(
  SELECT id FROM workspaces AS it WHERE starter AND NOT deleted AND updatedAt = createdAt AND ${IS_EMPTY}
    AND NOT EXISTS (SELECT 1 FROM workspaces WHERE mergedIntoId = it.id))`;

const ANOTHER_IS_IN_USE = sql`EXISTS (SELECT 1 FROM workspaces WHERE NOT deleted AND id NOT IN ${UNTOUCHED_STARTERS})`;

/** Once the learner's own workspaces have arrived, it would only be an empty twin. */
export async function dropUntouchedStarter(tx: Transaction, when = ANOTHER_IS_IN_USE): Promise<void> {
  const unused = await tx.column<number>(sql`
    SELECT id FROM unsynced WHERE kind = 'workspaces' AND id IN ${UNTOUCHED_STARTERS}
      AND id NOT IN (SELECT workspaceId FROM importJobs) AND ${when}`);
  for (const id of unused) {
    await tx.run(sql`DELETE FROM workspaces WHERE id = ${id}`);
    await tx.run(sql`DELETE FROM unsynced WHERE kind = 'workspaces' AND id = ${id}`);
  }
}

/** One that the server has is kept if there is one, as another device may be renaming it. */
export async function mergeStarters(tx: Transaction): Promise<void> {
  const [keptId, ...otherIds] = await tx.column<number>(sql`
    SELECT id FROM workspaces WHERE starter AND NOT deleted
    ORDER BY id IN (SELECT id FROM unsynced WHERE kind = 'workspaces'), createdAt, uuid`);
  if (keptId === undefined || otherIds.length === 0) return;
  const others = sql`id IN ${listOf(otherIds)}`;
  const unheardOf = await idsWhere(tx, 'workspaces', sql`${others} AND id IN ${UNTOUCHED_STARTERS}`);
  await tx.update('workspaces', others, { deleted: true, mergedIntoId: keptId });
  await tx.run(sql`DELETE FROM unsynced WHERE kind = 'workspaces' AND id IN ${listOf(unheardOf)}`);
}

export const followingMerges =
  (merged: ReadonlyMap<Key, Key>): Translate =>
  (target, key) =>
    (target === 'workspaces' && merged.get(key)) || key;

/** Such as the filter that a run was started from. */
async function redirectNested(tx: Transaction, kind: RecordKind, ids: number[], translate: Translate) {
  for (const field of referringFieldsOf(kind).filter(({ nestedReferences }) => nestedReferences)) {
    const column = raw(field.name);
    const values = await tx.json<[number, unknown][]>(sql`
      SELECT json_group_array(json_array(id, json(${column}))) FROM ${raw(kind)}
      WHERE id IN ${listOf(ids)} AND json_valid(${column})`);
    const rows = values.map(([id, value]) => ({
      id,
      [field.name]: JSON.stringify(translateField(field, value, translate)),
    }));
    if (rows.length > 0) await tx.run(updating(kind, rows));
  }
}

/** Every device does this alike, so it moves no stamp, and cannot outrank a rename that was made elsewhere. */
export async function emptyMergedWorkspaces(tx: Transaction): Promise<void> {
  const merged = await readMergedWorkspaces(tx, 'id');
  if (merged.size === 0) return;
  const isInMerged = (field: string) => sql`${raw(field)} IN ${listOf([...merged.keys()])}`;
  const move = (table: string, field: string) =>
    tx.run(sql`
      UPDATE ${raw(`${table} SET ${field} = (SELECT mergedIntoId FROM workspaces WHERE id = ${table}.${field})`)}
      WHERE ${isInMerged(field)}`);
  await move('importJobs', 'workspaceId');
  for (const { kind, field } of contentsOf('workspaces')) {
    const ids = await idsWhere(tx, kind, isInMerged(field));
    if (ids.length === 0) continue;
    await move(kind, field);
    await redirectNested(tx, kind, ids, followingMerges(merged));
    await tx.noteChanged(kind, ids, [field]);
  }
}
