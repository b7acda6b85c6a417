// Decides when to sync: at start, shortly after changes, on reconnecting, and again after a failure.
import { holdingMedia, readSyncStatus, type Database, synchronize, syncWithAccount } from '@aqb/storage';
import { AppState } from 'react-native';

import { syncTransport } from '../api/sync';
import { useAccount, useConnectivity } from '../stores/account';
import { getDatabase } from '../stores/database';
import { askToConfirm } from '../stores/dialogs';
import { useSettings } from '../stores/settings';
import { useSyncRound } from '../stores/sync';
import { describeError } from '../stores/toasts';

const AFTER_CHANGE_MS = 3_000;
const FIRST_RETRY_MS = 5_000;
/** Also how often an idle app looks for other devices' work. */
const LONGEST_WAIT_MS = 15 * 60_000;

let syncSoon: ((delay: number) => void) | undefined;

export const syncNow = (): void => syncSoon?.(0);

const syncingAccountId = () =>
  useSettings.getState().syncOn ? useAccount.getState().account?.userId : undefined;

/** Data that was synced with another account goes to this one only if the learner says so. */
export async function turnSyncOn(accountId: string): Promise<void> {
  const database = getDatabase();
  const { accountId: previous } = await database.read(readSyncStatus);
  const agreed =
    previous === null ||
    previous === accountId ||
    (await askToConfirm({
      title: 'Sync into this account?',
      message:
        'This device holds the banks, attempts and notes of the account that it last synced with. All of that account’s data will be copied into this one, and to its other devices.',
      confirmLabel: 'Sync',
    }));
  if (!agreed) return;
  await database.write((tx) => syncWithAccount(tx, accountId));
  useSettings.setState({ syncOn: true });
}

async function runRound(database: Database, accountId: string, isOpen: () => boolean): Promise<void> {
  if ((await database.read(readSyncStatus)).accountId !== accountId)
    return void useSettings.setState({ syncOn: false });
  const transport = syncTransport(() => isOpen() && syncingAccountId() === accountId);
  await holdingMedia(database, () => synchronize(database, transport));
}

/** Runs until the function that it returns is called. */
export function keepInSync(database: Database): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let failures = 0;
  let open = true;
  let askedAgain = false;

  // An earlier time stands, so that steady typing cannot put sync off for ever.
  function runIn(delay: number) {
    if (!open || Date.now() + delay >= dueAt) return;
    clearTimeout(timer);
    dueAt = Date.now() + delay;
    timer = setTimeout(() => void run(), delay);
  }

  async function run() {
    dueAt = Infinity;
    const accountId = syncingAccountId();
    if (!accountId || !useConnectivity.getState().online) return;
    askedAgain = useSyncRound.getState().running;
    if (askedAgain) return;
    useSyncRound.setState({ running: true });
    const failure = await runRound(database, accountId, () => open).then(() => null, describeError);
    failures = failure === null ? 0 : failures + 1;
    useSyncRound.setState({ running: false, failure: syncingAccountId() === accountId ? failure : null });
    runIn(
      askedAgain
        ? 0
        : failures > 0
          ? Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_WAIT_MS)
          : LONGEST_WAIT_MS,
    );
  }

  const appState = AppState.addEventListener('change', () => runIn(0));
  const unsubscribers = [
    database.subscribe((tables) => {
      // Sync's own writes touch the marks too, and always its state with them.
      if (failures === 0 && tables.has('unsynced') && !tables.has('syncState')) runIn(AFTER_CHANGE_MS);
    }),
    useSettings.subscribe((now, before) => now.syncOn !== before.syncOn && runIn(0)),
    useAccount.subscribe((now, before) => now.account?.userId !== before.account?.userId && runIn(0)),
    useConnectivity.subscribe((now, before) => now.online && !before.online && runIn(0)),
  ];
  syncSoon = runIn;
  runIn(0);
  return () => {
    open = false;
    clearTimeout(timer);
    appState.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
