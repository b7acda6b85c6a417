// Starting an AI import, reading how it stands, and ending it for nothing.
import {
  counted,
  IMPORT_FILE_TYPES,
  importPrice,
  Refusal,
  uploadExtension,
  type ImportJob,
  type ImportRequest,
} from '@aqb/domain';
import { and, eq, sql } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';

import { storableText, type Db } from '../../db/database';
import { charges } from '../../db/schema/credits';
import { importJobs, importPieces } from '../../db/schema/imports';
import { ApiFailure } from '../../failure';
import { countDocumentPages } from '../../providers/documents';
import type { Backend } from '../backend';
import { closeCharge, openCharge, refuseReusedId, type Order } from '../charges';
import { findUpload, releaseUpload } from '../uploads';

export const IMPORT_QUEUE = 'import';

export interface JobKey {
  userId: string;
  id: string;
}

export type Job = typeof importJobs.$inferSelect;

export const theJob = ({ userId, id }: JobKey) => and(eq(importJobs.userId, userId), eq(importJobs.id, id));

async function findJob(db: Db, key: JobKey) {
  const [found] = await db
    .select({ job: importJobs, charge: charges })
    .from(importJobs)
    .innerJoin(charges, eq(charges.id, importJobs.chargeId))
    .where(theJob(key));
  return found;
}

/** Drafts are paid for when they are first fetched, so a job that is cancelled or never collected costs nothing. */
export async function readImportJob(db: Db, key: JobKey): Promise<ImportJob> {
  const found = await findJob(db, key);
  if (!found) throw new ApiFailure('not_found', 'The server has no such import. It keeps one for 30 days.');
  const { job, charge } = found;
  if (job.status === 'ready' && charge.status === 'open') {
    await db.transaction((tx) => closeCharge(tx, charge, job.earned));
    // Read again, since a cancel may have come first.
    return readImportJob(db, key);
  }
  return {
    ...job,
    createdAt: job.createdAt.toISOString(),
    creditsCharged: charge.credits,
    drafts: (job.drafts ?? []).map((draft, index) => ({
      id: `${job.id}/${index}`,
      importJobId: job.id,
      ...draft,
      accepted: draft.problem === undefined,
    })),
  };
}

/** The pages are counted here again, since the app's word for them is not taken. */
async function appraise(backend: Backend, userId: string, request: ImportRequest) {
  const { uploadId, mode, requestedCount, maxCredits } = request;
  const path = await findUpload(backend, userId, uploadId);
  if (!path) throw new ApiFailure('not_found', 'The file is not on the server. Upload it again.');
  const started = new Date();
  try {
    const fileType = IMPORT_FILE_TYPES.get(uploadExtension(uploadId));
    if (!fileType) throw new Refusal('AI import reads PDFs, images, text and office documents.');
    const pages = await countDocumentPages({ path });
    const chosenPages = request.pages && [...new Set(request.pages)].sort((left, right) => left - right);
    if (chosenPages?.some((page) => page > pages))
      throw new Refusal(`This file has only ${counted(pages, 'page')}.`);
    const credits = importPrice(mode, chosenPages?.length ?? pages, requestedCount);
    if (credits > maxCredits) {
      throw new Refusal(
        `This import would cost ${credits} credits, which is more than the estimate of ${maxCredits}.`,
      );
    }
    return { fileType, pages, chosenPages, credits };
  } catch (error) {
    if (error instanceof Refusal) await releaseUpload(backend, userId, uploadId, started);
    throw error;
  }
}

/** The debit, the job and its place in the queue are one transaction. A repeat returns the same job. */
export async function startImport(
  backend: Backend,
  userId: string,
  request: ImportRequest,
): Promise<ImportJob> {
  const { db, queue, model } = backend;
  const order: Order = { userId, reason: 'import', request };
  const key = { userId, id: request.requestId };
  async function isRepeat(handle: Db): Promise<boolean> {
    const earlier = await findJob(handle, key);
    if (earlier) refuseReusedId(earlier.charge, order);
    return earlier !== undefined;
  }

  try {
    if (await isRepeat(db)) return await readImportJob(db, key);
    const { credits, ...file } = await appraise(backend, userId, request);
    await db.transaction(async (tx) => {
      const chargeId = await openCharge(tx, backend, order, { credits, leaseUntil: null });
      if (!chargeId) return;
      const { uploadId, mode, requestedCount } = request;
      const fileName = storableText(request.fileName);
      const job = {
        ...key,
        ...file,
        chargeId,
        uploadId,
        fileName,
        mode,
        requestedCount,
        sample: model.sample,
      };
      await tx.insert(importJobs).values(job);
      await queue.send(IMPORT_QUEUE, key, { db: fromDrizzle(tx, sql), group: { id: userId } });
    });
  } catch (error) {
    // A copy of this request that ran alongside may have finished the job, and removed its file.
    if (!(await isRepeat(db))) throw error;
  }
  return readImportJob(db, key);
}

/** Writes a job's outcome, and removes what only its work needed. Call it in a transaction. */
export async function endJob(backend: Backend, tx: Db, job: Job, outcome: Partial<Job>): Promise<void> {
  await tx
    .update(importJobs)
    .set({ ...outcome, progress: 1, sample: backend.model.sample })
    .where(theJob(job));
  await tx.delete(importPieces).where(eq(importPieces.chargeId, job.chargeId));
  // Last, and inside, so that a job is never seen as ended while its file remains.
  await releaseUpload({ ...backend, db: tx }, job.userId, job.uploadId, job.createdAt);
}

/** Refunds a job in full, unless its drafts have been fetched. Call it in a transaction. */
export async function failJob(backend: Backend, tx: Db, key: JobKey, cause: string): Promise<void> {
  const found = await findJob(tx, key);
  if (!found || !(await closeCharge(tx, found.charge, 0))) return;
  const error = `${cause} Your credits were refunded.`;
  await endJob(backend, tx, found.job, {
    status: 'failed',
    error,
    drafts: null,
    unreadPages: [],
    figures: [],
  });
}
