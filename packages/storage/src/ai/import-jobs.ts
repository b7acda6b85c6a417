// The rows of imports that run on the server.
import { describeProblem, type ImportJob, type ImportProblem, type ImportRequest } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { readImport, type StoredImport } from '../imports/jobs';
import { type NewImportDraft, stageDrafts } from '../imports/staging';
import { latestRequest, type PaidRequest } from './paid-requests';

/** What the learner asked for, which stays with the job so that it can be tried again. */
export type AiImportOrder = Pick<ImportRequest, 'mode' | 'requestedCount' | 'pages' | 'maxCredits'>;

export interface AiImportDetails {
  order: AiImportOrder | null;
  /** Pages that were refunded, and why. */
  unread: { pages: number[]; error: string | null } | null;
  /** Null before its upload has ended, and once the server has had its last word. */
  request: PaidRequest<'import'> | null;
}

const RUNNING = sql`status IN ('queued', 'uploading', 'processing')`;

export async function readAiImport(db: Reader, id: number): Promise<AiImportDetails> {
  const row = await db.first<{ request: string | null; unread: string | null }>(
    sql`SELECT request, unread FROM importJobs WHERE id = ${id}`,
  );
  return {
    order: JSON.parse(row?.request ?? 'null'),
    unread: JSON.parse(row?.unread ?? 'null'),
    request: await latestRequest(db, 'import', id),
  };
}

/** The AI imports that read a part of this one again, and have not been added yet. */
export async function listChildImports(db: Reader, parentId: number): Promise<StoredImport[]> {
  const children: StoredImport[] = [];
  for (const id of await db.column<number>(
    sql`SELECT id FROM importJobs WHERE parentId = ${parentId} AND status <> 'applied'`,
  )) {
    const child = await readImport(db, id);
    if (child) children.push(child);
  }
  return children;
}

export const isRunning = async (db: Reader, id: number): Promise<boolean> =>
  (await db.count(sql`SELECT count(*) FROM importJobs WHERE id = ${id} AND ${RUNNING}`)) > 0;

export async function beginUpload(tx: Transaction, id: number, order: AiImportOrder): Promise<void> {
  await tx.run(sql`
    UPDATE importJobs SET status = 'uploading', progress = 0, error = NULL, request = ${JSON.stringify(order)} WHERE id = ${id}`);
}

export async function noteUploadProgress(tx: Transaction, id: number, progress: number): Promise<void> {
  await tx.run(sql`UPDATE importJobs SET progress = ${progress} WHERE id = ${id} AND status = 'uploading'`);
}

/** False when the job was discarded meanwhile. */
export const endUpload = async (tx: Transaction, id: number): Promise<boolean> =>
  !!(await tx.run(
    sql`UPDATE importJobs SET status = 'queued', progress = 0 WHERE id = ${id} AND status = 'uploading'`,
  ));

export async function failImport(tx: Transaction, id: number, error: string): Promise<void> {
  await tx.run(
    sql`UPDATE importJobs SET status = 'failed', progress = NULL, error = ${error} WHERE id = ${id} AND ${RUNNING}`,
  );
}

/** For the start of the app: an upload does not survive it. */
export async function failInterruptedUploads(tx: Transaction): Promise<void> {
  for (const id of await tx.column<number>(sql`SELECT id FROM importJobs WHERE status = 'uploading'`))
    await failImport(tx, id, 'The upload was interrupted, and cost nothing.');
}

function draftOf({ payload, page, problem, cause }: ImportJob['drafts'][number]): NewImportDraft {
  if (problem === undefined) return { question: payload, page };
  // A newer server may know a cause that this app cannot word.
  const known = cause as ImportProblem | undefined;
  const canWord = known && describeProblem(known, payload);
  return { question: payload, page, problem: canWord ? known : { code: 'reported', text: problem } };
}

/** Takes in the server's word on a job that has not failed. Nothing is written when nothing has changed. */
export async function noteImportJob(tx: Transaction, id: number, job: ImportJob): Promise<void> {
  const { status, sample, unreadPages: pages = [], error } = job;
  const progress = status === 'ready' ? null : job.progress;
  const unread = pages.length > 0 ? JSON.stringify({ pages, error }) : null;
  const isNews = sql`id = ${id} AND ${RUNNING} AND (status <> ${status} OR progress IS NOT ${progress})`;
  if (!(await tx.count(sql`SELECT count(*) FROM importJobs WHERE ${isNews}`))) return;
  await tx.run(sql`
    UPDATE importJobs SET status = ${status}, progress = ${progress}, sample = ${sample}, unread = ${unread} WHERE id = ${id}`);
  if (status === 'ready') await stageDrafts(tx, id, job.drafts.map(draftOf));
}
