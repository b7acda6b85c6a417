// Removes the content of deleted records for good. A purge is this device's own affair: it changes no stamp.
import {
  contentsOf,
  declarationOf,
  fieldsOf,
  isMergeable,
  isTrashable,
  ownerOf,
  type RecordKind,
  type Reference,
  REFERENCES,
  type TrashableKind,
} from '@aqb/domain';

import { idsWhere } from '../core/ids';
import { allOf, joinSql, listOf, raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { FORGET_LOCAL_DATA } from './local-data';

/** Removes rows without a trace. Resolves to how many. */
export async function erase(tx: Transaction, kind: RecordKind, where: Sql): Promise<number> {
  await tx.run(
    sql`DELETE FROM unsynced WHERE kind = ${kind} AND id IN (SELECT id FROM ${raw(kind)} WHERE ${where})`,
  );
  return tx.run(sql`DELETE FROM ${raw(kind)} WHERE ${where}`);
}

const outlivesOwner = ({ kind }: Reference) => declarationOf(kind).outlivesOwner === true;

/** Also erases the records that mean nothing without these, and clears the fields that can do without them. */
async function eraseWithDependents(tx: Transaction, kind: RecordKind, where: Sql): Promise<void> {
  for (const reference of REFERENCES.filter(({ target }) => target === kind)) {
    const field = raw(reference.field);
    const naming = sql`${field} IN (SELECT id FROM ${raw(kind)} WHERE ${where})`;
    if (reference.weak) await tx.run(sql`UPDATE ${raw(reference.kind)} SET ${field} = NULL WHERE ${naming}`);
    else if (!isTrashable(reference.kind) && !outlivesOwner(reference))
      await eraseWithDependents(tx, reference.kind, naming);
  }
  await erase(tx, kind, where);
}

/** Conditions that leave out the records of `kind` which something that outlives these owners names. */
const unnamedBySurvivors = (kind: RecordKind, ownerIds: Sql): Sql[] =>
  REFERENCES.filter((reference) => reference.target === kind && outlivesOwner(reference)).map(
    ({ kind: survivors, field }) =>
      sql`id NOT IN (${raw(`SELECT ${field} FROM ${survivors} WHERE ${field} IS NOT NULL AND ${ownerOf(survivors)?.field}`)} IN ${ownerIds})`,
  );

async function purgeWhere(
  tx: Transaction,
  kind: TrashableKind,
  where: Sql,
  withWorkspace: boolean,
): Promise<void> {
  const ids = listOf(await idsWhere(tx, kind, where));
  const owned = ({ field }: Reference) => sql`${raw(field)} IN ${ids}`;
  // These go first, so that nothing is kept for their sake.
  for (const contents of withWorkspace ? contentsOf(kind).filter(outlivesOwner) : [])
    await eraseWithDependents(tx, contents.kind, owned(contents));
  for (const contents of contentsOf(kind).filter((each) => !outlivesOwner(each))) {
    if (isTrashable(contents.kind)) await purgeWhere(tx, contents.kind, owned(contents), withWorkspace);
    else
      await eraseWithDependents(
        tx,
        contents.kind,
        allOf(owned(contents), ...unnamedBySurvivors(contents.kind, ids)),
      );
  }
  await FORGET_LOCAL_DATA[kind]?.(tx, ids);

  const emptied = fieldsOf(kind).flatMap(({ name, purgedTo }) =>
    purgedTo === undefined ? [] : sql`, ${raw(name)} = ${purgedTo}`,
  );
  await tx.run(sql`
    UPDATE ${raw(kind)} SET purged = 1, deleted = 1, trashId = NULL ${joinSql(emptied, '')} WHERE id IN ${ids}`);
}

/**
 * Leaves a tombstone of each of these records that is deleted, and of all that it holds. Notes, attempts
 * and the versions that were answered outlive a question and its bank, and go with their workspace.
 */
export async function purgeRecords(
  tx: Transaction,
  kind: TrashableKind,
  ids: readonly number[],
): Promise<void> {
  if (ids.length === 0) return;
  const chosen = sql`deleted AND id IN ${listOf(ids)}`;
  const purge = (where: Sql) => purgeWhere(tx, kind, where, kind === 'workspaces');
  // Records that were merged into these are in no entry of their own.
  if (isMergeable(kind))
    await purge(sql`deleted AND mergedIntoId IN (SELECT id FROM ${raw(kind)} WHERE ${chosen})`);
  await purge(chosen);
}
