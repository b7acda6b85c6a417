// Starting an AI import, and reading how it stands.
import {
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
import { importJobs } from '../../db/schema/imports';
import { ApiFailure } from '../../failure';
import { countDocumentPages } from '../../providers/documents';
import type { Backend } from '../backend';
import { openCharge, refuseReusedId, type Order } from '../charges';
import { findUpload, releaseUpload } from '../uploads';

export const IMPORT_QUEUE = 'import';

export interface JobKey {
  userId: string;
  id: string;
}

export const theJob = ({ userId, id }: JobKey) => and(eq(importJobs.userId, userId), eq(importJobs.id, id));

async function findJob(db: Db, key: JobKey) {
  const [found] = await db
    .select({ job: importJobs, charge: charges })
    .from(importJobs)
    .innerJoin(charges, eq(charges.id, importJobs.chargeId))
    .where(theJob(key));
  return found;
}

export async function readImportJob(db: Db, key: JobKey): Promise<ImportJob> {
  const found = await findJob(db, key);
  if (!found) throw new ApiFailure('not_found', 'The server has no such import. It keeps one for 30 days.');
  const { job, charge } = found;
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
    const credits = importPrice(mode, pages, requestedCount);
    if (credits > maxCredits) {
      throw new Refusal(
        `This import would cost ${credits} credits, which is more than the estimate of ${maxCredits}.`,
      );
    }
    return { fileType, pages, credits };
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
