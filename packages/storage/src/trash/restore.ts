// Brings an entry back from Trash, with the places that it needs.
import { Refusal, TRASHABLE_KINDS, type TrashableKind } from '@aqb/domain';

import { joinSql, listOf, raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import type { KeptContents } from '../core/trash-entries';
import { repairStructure } from '../library/repair';
import { restoreParts } from './parts';

const revive = async (tx: Transaction, kind: TrashableKind, where: Sql): Promise<Sql> =>
  listOf(
    await tx.update(kind, sql`deleted AND NOT purged AND (${where})`, { deleted: false, trashId: null }),
  );

/** Only what is still where the delete left it. */
async function refillFolder(tx: Transaction, entryId: number): Promise<void> {
  const kept = await tx.json<KeptContents | null>(sql`SELECT keptContents FROM trash WHERE id = ${entryId}`);
  const folder = await tx.first<{ id: number; bankId: number; parentId: number | null }>(
    sql`SELECT id, bankId, parentId FROM folders WHERE trashId = ${entryId}`,
  );
  if (!kept || !folder) return;
  const unmoved = (ids: number[], parentColumn: string) =>
    sql`id IN ${listOf(ids)} AND bankId = ${folder.bankId} AND ${raw(parentColumn)} IS ${folder.parentId}`;
  await tx.update('folders', unmoved(kept.folderIds, 'parentId'), { parentId: folder.id });
  await tx.update('questions', unmoved(kept.questionIds, 'folderId'), { folderId: folder.id });
}

/**
 * What was deleted earlier stays in Trash. A folder above a restored record comes back without the rest of
 * its contents; a bank or workspace comes back as it was when deleted.
 */
export async function restoreFromTrash(tx: Transaction, entryId: number): Promise<void> {
  const inEntry = sql`trashId = ${entryId}`;
  const held = TRASHABLE_KINDS.map((kind) => sql`SELECT 1 FROM ${raw(kind)} WHERE ${inEntry} AND deleted`);
  if (!(await restoreParts(tx, entryId)) && !(await tx.first(sql`${joinSql(held, ' UNION ALL ')} LIMIT 1`))) {
    throw new Refusal('That is no longer in Trash.');
  }

  await refillFolder(tx, entryId);
  const notes = await revive(tx, 'notes', inEntry);
  const questions = await revive(tx, 'questions', inEntry);
  const folders = await revive(
    tx,
    'folders',
    sql`id IN (
      WITH RECURSIVE above (id) AS (
        SELECT id FROM folders WHERE ${inEntry}
        UNION SELECT folderId FROM questions WHERE id IN ${questions}
        UNION SELECT parentId FROM folders JOIN above USING (id) WHERE NOT purged
      ) SELECT id FROM above)`,
  );
  const itsBanks = sql`(${inEntry} OR id IN (
    SELECT bankId FROM questions WHERE id IN ${questions} UNION SELECT bankId FROM folders WHERE id IN ${folders}))`;
  await revive(
    tx,
    'workspaces',
    sql`${inEntry} OR id IN (
      SELECT workspaceId FROM banks WHERE ${itsBanks} UNION SELECT workspaceId FROM notes WHERE id IN ${notes})`,
  );
  await revive(tx, 'banks', itsBanks);

  // Its folder may have been purged meanwhile, and its tags merged or deleted.
  await repairStructure(tx);
  await tx.run(sql`DELETE FROM trash WHERE id = ${entryId}`);
}
