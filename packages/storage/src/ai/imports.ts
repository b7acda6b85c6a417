// Sends files for AI import, and follows each job to its drafts or its refund.
import { ApiError, type ImportJob, mediaExtension, mediaIdsIn, Refusal } from '@aqb/domain';

import type { Transaction } from '../core/transaction';
import type { Database } from '../database/database';
import { createImport, discardImport, type NewImport, readImport } from '../imports/jobs';
import { keepImportFiles, keptFilesOf } from '../imports/kept-files';
import { mediaPath, storeMedia } from '../media/files';
import {
  type AiImportOrder,
  beginUpload,
  endUpload,
  failImport,
  failInterruptedUploads,
  isRunning,
  noteImportJob,
  noteUploadProgress,
  readAiImport,
} from './import-jobs';
import {
  addPaidRequest,
  markCancelled,
  type PaidRequest,
  readPaidRequest,
  removePaidRequest,
} from './paid-requests';
import type { AiTransport, Started } from './transport';

interface File {
  name: string;
  bytes: Uint8Array;
}

export interface NewAiImport extends Pick<NewImport, 'workspaceId' | 'target' | 'parentId'> {
  file: File;
  order: AiImportOrder;
}

/** These say nothing of the job, which may have been paid for. */
const PASSING = [undefined, 'signed_out', 'rate_limited', 'server_error'];

export class AiImports {
  /** Requests that the server is known to have. Sending one twice is harmless, as its id makes it one job. */
  private readonly accepted = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly transport: AiTransport,
  ) {}

  /** Call it once, when the app starts. */
  resume(): Promise<void> {
    return this.database.write(failInterruptedUploads);
  }

  async start(accountId: string, { file, order, ...place }: NewAiImport): Promise<Started> {
    const id = await this.database.write(async (tx) => {
      const source = order.mode === 'detect' ? 'detected' : 'generated';
      const created = await createImport(tx, { ...place, fileName: file.name, source });
      await keepImportFiles(tx, created, [file]);
      await beginUpload(tx, created, order);
      return created;
    });
    return { finished: this.upload(accountId, id, file, order) };
  }

  /** Does nothing unless the job has failed, so a second press makes no second job. */
  async retry(accountId: string, id: number): Promise<Started> {
    const again = await this.database.write(async (tx) => {
      const job = await readImport(tx, id);
      if (job?.status !== 'failed') return undefined;
      const { order } = await readAiImport(tx, id);
      const [kept] = keptFilesOf(job);
      if (!order || !kept || !(await tx.host.files.exists(kept.path)))
        throw new Refusal('The file is no longer here. Choose it again.');
      await beginUpload(tx, id, order);
      return { order, file: { name: kept.name, bytes: await tx.host.files.read(kept.path) } };
    });
    return { finished: again ? this.upload(accountId, id, again.file, again.order) : Promise.resolve() };
  }

  /** A job that the server may have stays until `follow` has had it stopped and refunded. One that is ready is left. */
  discard(id: number): Promise<void> {
    return this.database.write(async (tx) => {
      await markCancelled(tx, 'import', id);
      const isOver = (await readImport(tx, id))?.status === 'ready';
      if (!isOver && !(await readAiImport(tx, id)).request) await discardImport(tx, id);
    });
  }

  async follow({ id, subjectId, status, details }: PaidRequest<'import'>): Promise<void> {
    const { database, transport } = this;
    const isWanted = status !== 'cancelled' && (await database.read((db) => isRunning(db, subjectId)));
    // Drafts that the server has already handed out once are paid for, so they are taken in after all.
    if (!isWanted && (await transport.cancelRequest(id)).status !== 'answered')
      return this.end(id, (tx) => discardImport(tx, subjectId));

    let job: ImportJob;
    try {
      job = await (this.accepted.has(id) ? transport.readImport(id) : transport.startImport(details));
    } catch (error) {
      if (!(error instanceof ApiError) || PASSING.includes(error.details?.code)) throw error;
      // A copy that was lost on the way might yet be accepted.
      if ((await transport.cancelRequest(id)).status === 'answered') return;
      return this.fail(id, subjectId, error.message);
    }
    if (!this.accepted.has(id)) transport.onBalanceChanged();
    this.accepted.add(id);

    if (job.status === 'failed') return this.fail(id, subjectId, job.error ?? 'The import failed.');
    if (job.status !== 'ready') return database.write((tx) => noteImportJob(tx, subjectId, job));
    await this.fetchFigures(job);
    await this.end(id, (tx) => noteImportJob(tx, subjectId, job));
    if (status === 'cancelled') transport.onLateReply('import');
  }

  private async upload(accountId: string, id: number, file: File, order: AiImportOrder): Promise<void> {
    const { database } = this;
    const report = (part: number) =>
      void database.write((tx) => noteUploadProgress(tx, id, part)).catch(() => {});
    try {
      const uploadId = await this.transport.uploadFile(file.name, file.bytes, report);
      const details = { ...order, requestId: database.host.newUuid(), uploadId, fileName: file.name };
      await database.write(async (tx) => {
        if (await endUpload(tx, id))
          await addPaidRequest(tx, {
            id: details.requestId,
            accountId,
            kind: 'import',
            subjectId: id,
            details,
          });
      });
    } catch (error) {
      const cause = error instanceof Refusal ? ` ${error.message}` : '';
      await database.write((tx) => failImport(tx, id, `The upload failed.${cause}`));
      if (!cause) throw error;
    }
  }

  private async fetchFigures({ drafts }: ImportJob): Promise<void> {
    for (const id of mediaIdsIn(JSON.stringify(drafts))) {
      if (await this.database.host.files.exists(mediaPath(id))) continue;
      try {
        await storeMedia(this.database, await this.transport.downloadMedia(id), mediaExtension(id));
      } catch (error) {
        // A text file can name a picture that neither side has.
        if (!(error instanceof ApiError) || error.details?.code !== 'not_found') throw error;
      }
    }
  }

  private fail(id: string, jobId: number, error: string): Promise<void> {
    return this.end(id, async (tx) => {
      const isDiscarded = (await readPaidRequest(tx, id))?.status === 'cancelled';
      await (isDiscarded ? discardImport(tx, jobId) : failImport(tx, jobId, error));
    });
  }

  private async end(id: string, last: (tx: Transaction) => Promise<void>): Promise<void> {
    await this.database.write(async (tx) => {
      await last(tx);
      await removePaidRequest(tx, id);
    });
    this.transport.onBalanceChanged();
  }
}
