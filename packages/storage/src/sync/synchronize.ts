// One round of sync: pull and merge on the device, then push on top of what was pulled.
import type { Database } from '../database/database';
import { downloadQueued, uploadAhead, uploadQueued } from './media';
import { pullChanges } from './pull';
import { holdChanges, commitChanges } from './push';
import { readSyncState, saveSyncState } from './state';
import type { SyncTransport } from './transport';

const MOST_RACES_LOST = 10;

async function exchangeRecords(database: Database, transport: SyncTransport): Promise<void> {
  // The answer to the last push was lost. Asking again tells whether it was committed.
  if ((await database.read(readSyncState)).committing) await commitChanges(database, transport);
  for (let race = 0; race < MOST_RACES_LOST; race++) {
    const clocks = await pullChanges(database, transport);
    await uploadAhead(database, transport, await holdChanges(database, transport, clocks));
    if (await commitChanges(database, transport)) return;
  }
  throw new Error('Other devices kept pushing first.');
}

/** Run one at a time for a database. It can be cut off anywhere, and the next round carries on. */
export async function synchronize(database: Database, transport: SyncTransport): Promise<void> {
  try {
    await exchangeRecords(database, transport);
  } finally {
    // What was pulled needs its files even when the account is too full to push.
    await downloadQueued(database, transport);
  }
  const filesLeft = await uploadQueued(database, transport);
  await database.write((tx) => saveSyncState(tx, { syncedAt: tx.now, filesLeft }));
}
