// Sends files for AI import, and follows their jobs for as long as the app is open.
import { type ImportJob, type ImportMode, importPrice, type ImportRequest } from '@aqb/domain';
import {
  createImport,
  discardImport,
  failImport,
  failInterruptedUploads,
  followAiImport,
  type ImportTarget,
  listAwaitedImports,
  noteUploadProgress,
  queueAiImport,
  type Database,
} from '@aqb/storage';

import { fetchImport, requestImport } from '../api/ai';
import { ApiError } from '../api/client';
import { uploadFile } from '../api/media';
import { refreshAccount } from './account';
import { useAccount } from '../stores/account';
import { explainPaidFailure } from './billing';
import { describeError, showError } from '../stores/toasts';

const POLL_MS = 1_000;

export interface Material {
  name: string;
  bytes: Uint8Array;
  pages: number;
}

export interface AiImportOrder {
  workspaceId: number;
  material: Material;
  mode: ImportMode;
  requestedCount: number;
  target: ImportTarget;
}

/** Only the latest is kept for a retry, since it holds the whole file. */
let latest: { id: number; order: AiImportOrder } | undefined;

async function upload(
  database: Database,
  id: number,
  { material, mode, requestedCount }: AiImportOrder,
): Promise<void> {
  const accountId = useAccount.getState().account?.userId ?? '';
  const report = (part: number) =>
    void database.write((tx) => noteUploadProgress(tx, id, part)).catch(showError);
  try {
    const { id: uploadId } = await uploadFile(material.name, material.bytes, 'ai', report);
    const maxCredits = importPrice(mode, material.pages, requestedCount);
    const request = {
      requestId: database.host.newUuid(),
      uploadId,
      fileName: material.name,
      mode,
      requestedCount,
      maxCredits,
    };
    await database.write((tx) => queueAiImport(tx, id, accountId, request));
  } catch (error) {
    await database.write((tx) => failImport(tx, id, `The upload failed. ${describeError(error)}`));
  }
}

/** Resolves once the job has its row, which then shows how it goes. */
export async function startAiImport(database: Database, order: AiImportOrder): Promise<void> {
  const { workspaceId, material, mode, target } = order;
  const id = await database.write(async (tx) => {
    const source = mode === 'detect' ? 'detected' : 'generated';
    const created = await createImport(tx, { workspaceId, fileName: material.name, source, target });
    await noteUploadProgress(tx, created, 0);
    return created;
  });
  latest = { id, order };
  upload(database, id, order).catch(showError);
}

export const canRetryImport = (id: number): boolean => latest?.id === id;

export async function retryImport(database: Database): Promise<void> {
  if (!latest) return;
  const { id, order } = latest;
  await startAiImport(database, order);
  await database.write((tx) => discardImport(tx, id));
}

/** Requests that the server is known to have. Sending one twice is harmless, as its id makes it one job. */
const sent = new Set<string>();

async function askAbout(request: ImportRequest): Promise<ImportJob> {
  const job = await (sent.has(request.requestId) ? fetchImport(request.requestId) : requestImport(request));
  sent.add(request.requestId);
  return job;
}

const PASSING = ['signed_out', 'rate_limited', 'server_error'];

async function check(database: Database, id: number, request: ImportRequest): Promise<void> {
  try {
    const job = await askAbout(request);
    await database.write((tx) =>
      followAiImport(
        tx,
        id,
        job,
        job.drafts.map(({ payload, problem }) => ({
          question: payload,
          problem: problem ? { code: 'reported', text: problem } : undefined,
        })),
      ),
    );
    if (job.status === 'ready' || job.status === 'failed') await refreshAccount();
  } catch (error) {
    // The job may have been paid for, so only the server's own no ends it.
    if (!(error instanceof ApiError) || !error.details || PASSING.includes(error.details.code)) return;
    const reason = explainPaidFailure(error) ?? error.message;
    await database.write((tx) => failImport(tx, id, reason));
  }
}

/** Runs until the function that it returns is called. */
export function followAiImports(database: Database): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let polling = false;
  let open = true;

  async function poll() {
    const accountId = useAccount.getState().account?.userId;
    if (polling || !open || !accountId) return;
    clearTimeout(timer);
    polling = true;
    try {
      const awaited = await database.read((db) => listAwaitedImports(db, accountId));
      for (const { id, request } of awaited) await check(database, id, request);
      if (awaited.length > 0) timer = setTimeout(wake, POLL_MS);
    } finally {
      polling = false;
    }
  }
  const wake = () => void poll().catch(showError);

  const unsubscribers = [
    database.subscribe((tables) => tables.has('importJobs') && wake()),
    useAccount.subscribe((now, before) => now.account?.userId !== before.account?.userId && wake()),
  ];
  database.write(failInterruptedUploads).then(wake, showError);
  return () => {
    open = false;
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
