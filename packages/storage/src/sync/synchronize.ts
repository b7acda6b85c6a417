// One round of sync: pull and merge on the device, then push on top of what was pulled.
import type { Database } from '../database/database';
import { downloadQueued, uploadQueued } from './media';
import { pullChanges } from './pull';
import { holdChanges, landChanges } from './push';
import { readSyncState, saveSyncState } from './state';
import type { SyncTransport } from './transport';

const MOST_RACES_LOST = 10;

async function exchangeRecords(database: Database, transport: SyncTransport): Promise<void> {
  // The answer to the last push was lost. Asking again tells whether it landed.
  if ((await database.read(readSyncState)).landing) await landChanges(database, transport);
  for (let race = 0; race < MOST_RACES_LOST; race++) {
    await pullChanges(database, transport);
    await holdChanges(database, transport);
    // Files go first where they can, but one that does not fit must not hold back the records.
    await uploadQueued(database, transport).catch(() => undefined);
    if (await landChanges(database, transport)) return;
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
  await uploadQueued(database, transport);
  await database.write((tx) => saveSyncState(tx, { syncedAt: tx.now }));
}
