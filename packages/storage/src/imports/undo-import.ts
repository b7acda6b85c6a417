// Takes back what an import did, however long ago.
import { Refusal } from '@aqb/domain';

import { listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { moveToTrash, openTrashEntry } from '../core/trash-entries';
import { repairStructure } from '../library/repair';
import { readImport, STILL_ADDED, STILL_REMOVED, STILL_UPDATED } from './jobs';

export interface UndoneImport {
  /** How many went to Trash. */
  count: number;
  /** How many have their former text again, or are back from Trash. */
  restored: number;
}

/** Its folders and bank go too, unless the learner has put something else in them. */
async function removeEmptyPlaces(tx: Transaction, importId: number, trashId: number): Promise<void> {
  const made = sql`(SELECT value FROM importJobs CROSS JOIN json_each(madeFolderIds) WHERE importJobs.id = ${importId})`;
  await moveToTrash(
    tx,
    trashId,
    'folders',
    sql`id IN ${made} AND id NOT IN (
    WITH RECURSIVE needed (id) AS (
      SELECT id FROM folders WHERE deleted = 0 AND (id NOT IN ${made}
        OR EXISTS (SELECT 1 FROM questions WHERE folderId = folders.id AND deleted = 0))
      UNION SELECT parentId FROM folders JOIN needed USING (id) WHERE parentId IS NOT NULL
    ) SELECT id FROM needed)`,
  );
  await moveToTrash(
    tx,
    trashId,
    'banks',
    sql`id = (SELECT madeBankId FROM importJobs WHERE id = ${importId})
    AND NOT EXISTS (SELECT 1 FROM questions WHERE bankId = banks.id AND deleted = 0)
    AND NOT EXISTS (SELECT 1 FROM folders WHERE bankId = banks.id AND deleted = 0)`,
  );
}

/** Added questions go to Trash, wherever they are now. An update that has been edited since is left alone. */
export async function undoImport(tx: Transaction, id: number): Promise<UndoneImport> {
  const job = await readImport(tx, id);
  if (!job?.remainingCount && !job?.revertibleCount)
    throw new Refusal('Nothing is left of this import to undo.');
  const ofJob = sql`importJobs.id = ${id}`;
  const reverted = await tx.updateEach(
    'questions',
    await tx.all<{ id: number; versionId: number; reference: string }>(sql`
      SELECT questions.id, replacedVersionId AS versionId, replacedReference AS reference FROM importJobs CROSS JOIN ${STILL_UPDATED} AND ${ofJob}`),
  );
  const revived = await tx.update(
    'questions',
    sql`id IN (SELECT questions.id FROM importJobs CROSS JOIN ${STILL_REMOVED} AND ${ofJob})`,
    { deleted: false, trashId: null },
  );
  if (revived.length > 0) await repairStructure(tx);

  const trashId = await openTrashEntry(tx, 'questions', { code: 'importInTrash', name: job.fileName });
  const trashed = await moveToTrash(
    tx,
    trashId,
    'questions',
    sql`id IN (SELECT questions.id FROM importJobs CROSS JOIN ${STILL_ADDED} AND ${ofJob})`,
  );
  // Attempts that are older than their question came with it, and would count twice after a second import.
  await tx.update(
    'attempts',
    sql`questionId IN ${listOf(trashed)} AND createdAt < (SELECT createdAt FROM questions WHERE id = attempts.questionId)`,
    { deleted: true },
  );
  await removeEmptyPlaces(tx, id, trashId);
  return { count: trashed.length, restored: reverted.length + revived.length };
}
