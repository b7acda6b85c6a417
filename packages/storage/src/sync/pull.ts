// Brings in what other devices have pushed. None of it is applied until all of it is here.
import { mediaIdsIn, type PullReply, RECORD_KINDS } from '@aqb/domain';

import { raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { applyStaged } from '../records/apply';
import { markDirty } from '../core/dirty-flags';
import { clearStaged, stageRecords } from '../records/staging';
import type { Database } from '../database/database';
import { purgeRecords } from '../trash/purge';
import { queueMedia } from './media';
import { keepingBothNotes } from './note-conflicts';
import { resendingWhatWasPurged } from './resend';
import { FIRST_SLICE, forLaterSlices, returnOrphans, takeSlice } from './slices';
import { dropUntouchedStarter } from '../library/starter';
import { abandonPush, readSyncState, saveSyncState } from './state';
import type { SyncTransport } from './transport';

/** Stands for a cursor while the whole account is pulled again from a server that has lost nothing. */
const FROM_THE_START = '';

async function stagePage(
  tx: Transaction,
  since: string | undefined,
  { reset, entries, cursor }: PullReply,
): Promise<void> {
  if (reset) await clearStaged(tx, 'sync');
  // A record's absence is never a delete: a server that does not know this device gets all that it has.
  if (reset && since !== FROM_THE_START) {
    await abandonPush(tx);
    for (const kind of RECORD_KINDS) await markDirty(tx, kind, raw('TRUE'));
  }
  for (const kind of RECORD_KINDS) {
    await stageRecords(
      tx,
      'sync',
      kind,
      entries.filter((entry) => entry.kind === kind).map(({ record }) => record),
    );
  }
  await queueMedia(tx, 'down', mediaIdsIn(JSON.stringify(entries)));
  await saveSyncState(tx, { stagedCursor: cursor });
}

/** What arrives for a bank or workspace that has been purged here could never be seen. Its own device has it in Trash. */
async function purgeLateArrivals(tx: Transaction): Promise<void> {
  const holds = (table: string, column: string) =>
    raw(`EXISTS (SELECT 1 FROM ${table} WHERE ${column} = holder.id AND deleted = 0)`);
  const purgedWith = (table: string, first: string, second: string, column: string) =>
    tx.column<number>(
      sql`SELECT id FROM ${raw(table)} AS holder WHERE purged AND (${holds(first, column)} OR ${holds(second, column)})`,
    );
  await purgeRecords(tx, 'workspaces', await purgedWith('workspaces', 'banks', 'notes', 'workspaceId'));
  await purgeRecords(tx, 'banks', await purgedWith('banks', 'questions', 'folders', 'bankId'));
}

async function applySlice(tx: Transaction): Promise<void> {
  const { refilled } = await applyStaged(tx, 'slice', { mode: 'sync' });
  await returnOrphans(tx);
  if (refilled) await saveSyncState(tx, { refilled });
}

/** Cut off between two slices, it carries on in the next round, before anything is pushed. */
async function applyPulled(database: Database): Promise<void> {
  await database.write(async (tx) => {
    await takeSlice(tx, FIRST_SLICE);
    await resendingWhatWasPurged(tx, () => keepingBothNotes(tx, () => applySlice(tx)));
  });
  await forLaterSlices(database, applySlice);
}

/** Resolves to whether everything must be pulled again, because what arrived needs records that were purged here. */
async function finishPull(tx: Transaction, cursor: string, mayRepeat: boolean): Promise<boolean> {
  const before = await readSyncState(tx);
  const orphans = await tx.count(sql`SELECT count(*) FROM stagedRecords WHERE source = 'sync'`);
  const repeats = mayRepeat && (before.refilled === true || orphans > (before.orphans ?? 0));
  await purgeLateArrivals(tx);
  await dropUntouchedStarter(tx);
  await saveSyncState(tx, {
    cursor,
    orphans,
    refilled: undefined,
    stagedCursor: repeats ? FROM_THE_START : undefined,
  });
  return repeats;
}

export async function pullChanges(
  database: Database,
  transport: SyncTransport,
  mayRepeat = true,
): Promise<void> {
  const { cursor, stagedCursor } = await database.read(readSyncState);
  let since = stagedCursor ?? cursor;
  let page: PullReply;
  do {
    page = await transport.pull(since || undefined);
    if (stagedCursor === undefined && since === cursor && page.cursor === cursor) return;
    await database.write((tx) => stagePage(tx, since, page));
    since = page.cursor;
  } while (page.more);
  await applyPulled(database);
  if (await database.write((tx) => finishPull(tx, page.cursor, mayRepeat)))
    await pullChanges(database, transport, false);
}
