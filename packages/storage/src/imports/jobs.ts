// Imports, from the first draft to the questions that they added.
import { bankNameSchema, type ImportStatus, parseOrRefuse, type QuestionSource, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { checkPlace, type Place } from '../library/folders';

export type ImportTarget = { newBankName: string } | Place;

export interface StoredImport {
  id: number;
  workspaceId: number;
  fileName: string;
  /** `manual` when the file was read on the device, without AI. */
  source: QuestionSource;
  status: ImportStatus;
  error: string | null;
  /** From 0 to 1, while an AI import runs. */
  progress: number | null;
  /** Its drafts came from the stand-in model. */
  sample: 0 | 1;
  newBankName: string | null;
  targetBankId: number | null;
  targetFolderId: number | null;
  /** The name of the bank that exists or is to be made. Null when it has been deleted. */
  bankName: string | null;
  /** Null for the top level, and when it has been deleted. */
  folderName: string | null;
  /** The import whose held or scanned part this one reads with AI. */
  parentId: number | null;
  /** JSON: its `KeptFile`s, and what `saveImportReading` was given. */
  files: string;
  corrections: string;
  leftOut: string;
  /** "Add" has been pressed. If it is still in review, that is for its held drafts. */
  appliedBefore: 0 | 1;
  addedCount: number;
  updatedCount: number;
  /** How many of the questions that it added are not deleted. */
  remainingCount: number;
  /** How many of its updates and removals can still be taken back. */
  revertibleCount: number;
  createdAt: number;
}

// Each continues a FROM, and gives the questions that are still as the row of importJobs left them.
export const STILL_ADDED = raw(`questions CROSS JOIN banks ON banks.id = bankId AND banks.deleted = 0
  WHERE questions.id BETWEEN firstQuestionId AND lastQuestionId AND questions.importId = importJobs.id AND questions.deleted = 0`);
export const STILL_UPDATED =
  raw(`importedVersions AS updates CROSS JOIN questions ON questions.id = updates.questionId
  WHERE updates.importId = importJobs.id AND replacedVersionId IS NOT NULL
    AND questions.versionId = updates.versionId AND questions.deleted = 0`);
export const STILL_REMOVED =
  raw(`json_each(removedIds) AS removed CROSS JOIN questions ON questions.id = removed.value
  WHERE questions.deleted AND NOT questions.purged AND questions.mergedIntoId IS NULL`);

const selectJobs = (db: Reader, where: Sql) =>
  db.all<StoredImport>(sql`
    SELECT importJobs.*, firstQuestionId IS NOT NULL AS appliedBefore,
      coalesce(newBankName, (SELECT name FROM banks WHERE id = targetBankId AND deleted = 0)) AS bankName,
      (SELECT name FROM folders WHERE id = targetFolderId AND bankId = targetBankId AND deleted = 0) AS folderName,
      (SELECT count(*) FROM ${STILL_ADDED}) AS remainingCount,
      (SELECT count(*) FROM ${STILL_UPDATED}) + (SELECT count(*) FROM ${STILL_REMOVED}) AS revertibleCount
    FROM importJobs WHERE ${where} ORDER BY id DESC`);

/** `Anatomy v2 (1).apkg` is `anatomy`. A bare number stays, as `Chapter 2` is no edition of `Chapter 1`. */
const withoutEdition = (fileName: string) =>
  fileName
    .toLowerCase()
    .replaceAll('_', ' ')
    .replace(/\.\w+$|\(\d+\)|\b(?:v|ver|version|rev) ?\d+(?:\.\d+)*|\b(?:new|updated|final|copy)\b/g, '')
    .replace(/[^\p{L}\d]/gu, '');

/** Where a file of much the same name went before, since this one may be its newer edition. */
export async function bankOfEarlierImport(
  db: Reader,
  workspaceId: number,
  fileName: string,
): Promise<(Place & { bankName: string }) | null> {
  const earlier = await db.all<Place & { bankName: string; fileName: string }>(sql`
    SELECT fileName, banks.id AS bankId, banks.name AS bankName,
      (SELECT id FROM folders WHERE id = targetFolderId AND bankId = banks.id AND deleted = 0) AS folderId
    FROM importJobs JOIN banks ON banks.id = targetBankId AND banks.deleted = 0
    WHERE banks.workspaceId = ${workspaceId} AND firstQuestionId IS NOT NULL ORDER BY importJobs.id DESC`);
  return earlier.find((job) => withoutEdition(job.fileName) === withoutEdition(fileName)) ?? null;
}

/** Newest first. */
export const listImports = (db: Reader, workspaceId: number): Promise<StoredImport[]> =>
  selectJobs(db, sql`workspaceId = ${workspaceId}`);

export const readImport = async (db: Reader, id: number): Promise<StoredImport | null> =>
  (await selectJobs(db, sql`id = ${id}`))[0] ?? null;

export const targetOfImport = ({ newBankName, targetBankId, targetFolderId }: StoredImport): ImportTarget =>
  targetBankId === null
    ? { newBankName: newBankName ?? '' }
    : { bankId: targetBankId, folderId: targetFolderId };

/** Refuses a job whose drafts are not, or no longer, there to review. */
export async function importInReview(db: Reader, id: number): Promise<StoredImport> {
  const job = await readImport(db, id);
  if (job?.status !== 'ready') throw new Refusal('This import has been added or discarded already.');
  return job;
}

export async function saveTarget(tx: Transaction, id: number, target: ImportTarget): Promise<void> {
  const place = 'bankId' in target ? target : null;
  const name = 'newBankName' in target ? parseOrRefuse(bankNameSchema, target.newBankName) : null;
  if (place) await checkPlace(tx, place);
  await tx.run(sql`
    UPDATE importJobs SET newBankName = ${name}, targetBankId = ${place?.bankId ?? null},
      targetFolderId = ${place?.folderId ?? null}
    WHERE id = ${id}`);
}

export interface NewImport {
  workspaceId: number;
  fileName: string;
  source: QuestionSource;
  target: ImportTarget;
  parentId?: number;
}

export async function createImport(
  tx: Transaction,
  { workspaceId, fileName, source, target, parentId }: NewImport,
): Promise<number> {
  await tx.insertRows('importJobs', [
    { workspaceId, fileName, source, parentId: parentId ?? null, status: 'queued', createdAt: tx.now },
  ]);
  const id = await tx.count(sql`SELECT max(id) FROM importJobs`);
  await saveTarget(tx, id, target);
  return id;
}

/** The key under which a half-made correction to a draft is kept. */
export const correctionKey = (importId: number, draftId: number | '%'): string =>
  `import:${importId}:${draftId}`;

/** Ends review. Its kept files are then unused. */
export async function finishImport(tx: Transaction, id: number): Promise<void> {
  await tx.run(sql`DELETE FROM draftQuestions WHERE importId = ${id}`);
  await tx.run(sql`DELETE FROM drafts WHERE key LIKE ${correctionKey(id, '%')}`);
  await tx.run(
    sql`UPDATE importJobs SET status = 'applied', files = '[]', corrections = '{}', leftOut = '[]', dismissed = '[]' WHERE id = ${id}`,
  );
}

/** Forgets a job's drafts, and the job too unless it has added questions. Those stay. */
export async function discardImport(tx: Transaction, id: number): Promise<void> {
  await finishImport(tx, id);
  await tx.run(sql`DELETE FROM importJobs WHERE id = ${id} AND firstQuestionId IS NULL`);
}
