// Connects the device's AI client to the server, and follows its requests for as long as the app is open.
import { API_PATHS, ApiError, Refusal } from '@aqb/domain';
import { AiClient, type AiTransport, type Database, type PaidKind, type Started } from '@aqb/storage';

import { cancelRequest, fetchImport, fetchRequest, postPaidRequest } from '../api/ai';
import { downloadMedia, uploadFile } from '../api/media';
import { useAccount, useConnectivity } from '../stores/account';
import { openStore } from '../stores/store-sheet';
import { showError, showToast } from '../stores/toasts';
import { refreshAccount } from './account';

const POLL_MS = 1_000;

const LATE_REPLIES: Record<PaidKind, string> = {
  grade: 'Your AI grade has arrived. It is kept with the attempt.',
  tutor: 'The tutor’s reply has arrived. It is kept with the attempt.',
  edit: 'Your AI edit has arrived. Its preview is under AI edit in its bank.',
  import: 'That import had already finished, so its drafts are kept for review.',
};

const paid =
  <Reply>(path: string) =>
  (request: object) =>
    postPaidRequest<Reply>(path, request).catch((error: unknown) => {
      if (error instanceof ApiError && error.details?.code === 'low_balance') openStore(error.message);
      throw error;
    });

const transport: AiTransport = {
  grade: paid(API_PATHS.aiGrade),
  tutor: paid(API_PATHS.aiTutor),
  edit: paid(API_PATHS.aiEdit),
  startImport: paid(API_PATHS.aiImport),
  readImport: fetchImport,
  readRequest: fetchRequest,
  cancelRequest,
  uploadFile: async (name, bytes, onProgress) => (await uploadFile(name, bytes, 'ai', onProgress)).id,
  downloadMedia,
  // Offline, the balance stays as it last stood.
  onBalanceChanged: () => void refreshAccount().catch(() => undefined),
  onLateReply: (kind) => showToast(LATE_REPLIES[kind]),
};

const clients = new WeakMap<Database, AiClient>();

export function aiClient(database: Database): AiClient {
  const client = clients.get(database) ?? new AiClient(database, transport);
  clients.set(database, client);
  return client;
}

export type PaidWork = (client: AiClient, accountId: string) => Promise<Started>;

/** Resolves once the request is stored. From then on its row says how it goes. */
export async function startPaidWork(database: Database, work: PaidWork): Promise<void> {
  const accountId = useAccount.getState().account?.userId;
  if (!accountId) throw new Refusal('Sign in to continue.');
  (await work(aiClient(database), accountId)).finished.catch(showError);
}

/** Runs until the function that it returns is called. */
export function followPaidRequests(database: Database): () => void {
  const client = aiClient(database);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let polling = false;
  let wokenMeanwhile = false;
  let open = true;

  async function poll() {
    const accountId = useAccount.getState().account?.userId;
    wokenMeanwhile = polling;
    if (polling || !open || !accountId || !useConnectivity.getState().online) return;
    clearTimeout(timer);
    polling = true;
    try {
      if ((await client.follow(accountId)) || wokenMeanwhile) timer = setTimeout(wake, POLL_MS);
    } finally {
      polling = false;
    }
  }
  const wake = () => void poll().catch(showError);

  const unsubscribers = [
    database.subscribe((tables) => (tables.has('paidRequests') || tables.has('importJobs')) && wake()),
    useAccount.subscribe((now, before) => now.account?.userId !== before.account?.userId && wake()),
    useConnectivity.subscribe(wake),
  ];
  client.imports.resume().then(wake, showError);
  return () => {
    open = false;
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
