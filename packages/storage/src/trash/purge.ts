// Removes the content of deleted records for good. A purge is this device's own affair: it changes no stamp.
import type { RecordKind, TrashableKind } from '@aqb/domain';

import { idsWhere } from '../core/ids';
import { listOf, raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

const EMPTIED: Record<TrashableKind, string> = {
  workspaces: `name = ''`,
  banks: `name = '', description = ''`,
  folders: `name = ''`,
  questions: `versionId = NULL`,
  notes: `title = '', body = ''`,
};

/** Removes rows without a trace. Resolves to how many. */
export async function erase(tx: Transaction, kind: RecordKind, where: Sql): Promise<number> {
  await tx.run(
    sql`DELETE FROM unsynced WHERE kind = ${kind} AND id IN (SELECT id FROM ${raw(kind)} WHERE ${where})`,
  );
  return tx.run(sql`DELETE FROM ${raw(kind)} WHERE ${where}`);
}

/** For each kind, how to remove what the records with these ids hold. */
const PURGE_CONTENTS: Record<TrashableKind, (tx: Transaction, ids: Sql) => Promise<void>> = {
  async workspaces(tx, ids) {
    // Attempts go first, so that no version is kept for their sake.
    const inItsBanks = sql`bankId IN (SELECT id FROM banks WHERE workspaceId IN ${ids})`;
    await erase(tx, 'tutorMessages', sql`attemptId IN (SELECT id FROM attempts WHERE ${inItsBanks})`);
    await erase(tx, 'attempts', inItsBanks);
    await tx.run(sql`DELETE FROM dailyResults WHERE ${inItsBanks}`);
    await tx.run(sql`
      UPDATE questions SET rightCount = 0, wrongCount = 0, lastResult = 'none', inWrongSet = 0 WHERE ${inItsBanks}`);

    const inIt = sql`workspaceId IN ${ids}`;
    const ofItsRuns = sql`runId IN (SELECT id FROM practiceRuns WHERE ${inIt})`;
    // These attempts have followed their bank to another workspace.
    await tx.run(sql`UPDATE attempts SET runId = NULL WHERE ${ofItsRuns}`);
    await erase(tx, 'runOrders', ofItsRuns);
    await erase(tx, 'practiceRuns', inIt);

    await purgeWhere(tx, 'banks', inIt);
    await purgeWhere(tx, 'notes', inIt);
    const withItsTags = sql`tagId IN (SELECT id FROM tags WHERE ${inIt})`;
    await erase(tx, 'questionTags', withItsTags);
    await erase(tx, 'noteTags', withItsTags);
    await erase(tx, 'tags', inIt);

    await tx.run(sql`DELETE FROM draftQuestions WHERE importId IN (SELECT id FROM importJobs WHERE ${inIt})`);
    await tx.run(sql`DELETE FROM importJobs WHERE ${inIt}`);
  },

  async banks(tx, ids) {
    await purgeWhere(tx, 'questions', sql`bankId IN ${ids}`);
    await purgeWhere(tx, 'folders', sql`bankId IN ${ids}`);
  },

  // What a folder held was deleted with it, and is purged in its own right.
  folders: async () => undefined,

  async questions(tx, ids) {
    const ofThem = sql`questionId IN ${ids}`;
    const answered = sql`id IN (SELECT versionId FROM attempts WHERE ${ofThem})`;
    await erase(tx, 'questionVersions', sql`${ofThem} AND NOT ${answered}`);
    await erase(tx, 'questionTags', ofThem);
    await tx.run(sql`DELETE FROM questionSearch WHERE ${ofThem}`);
  },

  async notes(tx, ids) {
    const ofThem = sql`noteId IN ${ids}`;
    for (const kind of ['noteVersions', 'noteElements', 'noteTags', 'noteLinks'] as const) {
      await erase(tx, kind, ofThem);
    }
    await tx.run(sql`DELETE FROM noteSearch WHERE ${ofThem}`);
  },
};

async function purgeWhere(tx: Transaction, kind: TrashableKind, where: Sql): Promise<void> {
  const ids = listOf(await idsWhere(tx, kind, where));
  await PURGE_CONTENTS[kind](tx, ids);
  await tx.run(sql`
    UPDATE ${raw(kind)} SET purged = 1, deleted = 1, trashId = NULL, ${raw(EMPTIED[kind])} WHERE id IN ${ids}`);
}

/**
 * Leaves an empty shell of each of these records that is deleted, and of all that it holds. Notes, attempts
 * and the versions that were answered outlive a question and its bank, and go with their workspace.
 */
export async function purgeRecords(
  tx: Transaction,
  kind: TrashableKind,
  ids: readonly number[],
): Promise<void> {
  if (ids.length === 0) return;
  const chosen = sql`deleted AND id IN ${listOf(ids)}`;
  // Duplicates that were merged into a question are in no entry of their own.
  if (kind === 'questions')
    await purgeWhere(tx, kind, sql`deleted AND mergedIntoId IN (SELECT id FROM questions WHERE ${chosen})`);
  await purgeWhere(tx, kind, chosen);
}
