// The device's side of imports that run on the server.
import type { ImportJob, ImportRequest } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { type NewImportDraft, stageDrafts } from './staging';

const RUNNING = sql`status IN ('queued', 'uploading', 'processing')`;

export async function noteUploadProgress(tx: Transaction, id: number, progress: number): Promise<void> {
  await tx.run(
    sql`UPDATE importJobs SET status = 'uploading', progress = ${progress} WHERE id = ${id} AND ${RUNNING}`,
  );
}

/** Stored before it is sent, so that a restart asks for the same job and never pays for a second. */
export async function queueAiImport(
  tx: Transaction,
  id: number,
  accountId: string,
  request: ImportRequest,
): Promise<void> {
  await tx.run(sql`
    UPDATE importJobs SET status = 'queued', progress = 0, accountId = ${accountId}, request = ${JSON.stringify(request)}
    WHERE id = ${id}`);
}

export async function listAwaitedImports(
  db: Reader,
  accountId: string,
): Promise<{ id: number; request: ImportRequest }[]> {
  const rows = await db.all<{ id: number; request: string }>(
    sql`SELECT id, request FROM importJobs WHERE accountId = ${accountId} AND ${RUNNING}`,
  );
  return rows.map(({ id, request }) => ({ id, request: JSON.parse(request) as ImportRequest }));
}

export async function failImport(tx: Transaction, id: number, error: string): Promise<void> {
  await tx.run(
    sql`UPDATE importJobs SET status = 'failed', progress = NULL, error = ${error} WHERE id = ${id} AND ${RUNNING}`,
  );
}

/** For the start of the app: an upload does not survive it. */
export async function failInterruptedUploads(tx: Transaction): Promise<void> {
  for (const id of await tx.column<number>(sql`SELECT id FROM importJobs WHERE status = 'uploading'`)) {
    await failImport(tx, id, 'The upload was interrupted, and cost nothing. Choose the file again.');
  }
}

/** Takes in the server's word on a job, unless the job has been discarded here. */
export async function followAiImport(
  tx: Transaction,
  id: number,
  job: ImportJob,
  drafts: readonly NewImportDraft[],
): Promise<void> {
  if (job.status === 'failed') return failImport(tx, id, job.error ?? 'The import failed.');
  const progress = job.status === 'ready' ? null : job.progress;
  const stillWanted = await tx.run(sql`
    UPDATE importJobs SET status = ${job.status}, progress = ${progress}, sample = ${job.sample} WHERE id = ${id} AND ${RUNNING}`);
  if (stillWanted && job.status === 'ready') await stageDrafts(tx, id, drafts);
}
