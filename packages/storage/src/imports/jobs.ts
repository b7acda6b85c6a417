// Imports, from the first draft to the questions that they added.
import { bankNameSchema, type ImportStatus, parseOrRefuse, type QuestionSource, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { checkPlace, type Place } from '../library/folders';
import { moveToTrash, openTrashEntry } from '../core/trash-entries';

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
  addedCount: number;
  /** How many of the questions that it added are not deleted. */
  remainingCount: number;
  createdAt: number;
}

const ADDED_BY_JOB = raw(`
  questions.id >= firstQuestionId AND questions.id < firstQuestionId + addedCount
  AND questions.importId = importJobs.id AND questions.deleted = 0`);

const selectJobs = (db: Reader, where: Sql) =>
  db.all<StoredImport>(sql`
    SELECT importJobs.*,
      coalesce(newBankName, (SELECT name FROM banks WHERE id = targetBankId AND deleted = 0)) AS bankName,
      (SELECT count(*) FROM questions CROSS JOIN banks ON banks.id = bankId AND banks.deleted = 0
        WHERE ${ADDED_BY_JOB}) AS remainingCount
    FROM importJobs WHERE ${where} ORDER BY id DESC`);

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
}

export async function createImport(
  tx: Transaction,
  { workspaceId, fileName, source, target }: NewImport,
): Promise<number> {
  await tx.insertRows('importJobs', [{ workspaceId, fileName, source, status: 'queued', createdAt: tx.now }]);
  const id = await tx.count(sql`SELECT max(id) FROM importJobs`);
  await saveTarget(tx, id, target);
  return id;
}

/** The key under which a half-made correction to a draft is kept. */
export const correctionKey = (importId: number, draftId: number | '%'): string =>
  `import:${importId}:${draftId}`;

export async function forgetDrafts(tx: Transaction, id: number): Promise<void> {
  await tx.run(sql`DELETE FROM draftQuestions WHERE importId = ${id}`);
  await tx.run(sql`DELETE FROM drafts WHERE key LIKE ${correctionKey(id, '%')}`);
}

/** Forgets a job and its drafts. Questions that it added stay. */
export async function discardImport(tx: Transaction, id: number): Promise<void> {
  await forgetDrafts(tx, id);
  await tx.run(sql`DELETE FROM importJobs WHERE id = ${id}`);
}

/** Moves the questions that an import added to Trash, wherever they are now. Resolves to how many. */
export async function undoImport(tx: Transaction, id: number): Promise<number> {
  const job = await readImport(tx, id);
  if (!job?.remainingCount) throw new Refusal('None of the questions from this import are left.');
  const trashId = await openTrashEntry(tx, 'questions', { code: 'importInTrash', name: job.fileName });
  const added = sql`id IN (
    SELECT questions.id FROM importJobs CROSS JOIN questions ON ${ADDED_BY_JOB} WHERE importJobs.id = ${id})`;
  return (await moveToTrash(tx, trashId, 'questions', added)).length;
}
