// Brings in what other devices have pushed. It is applied only once all of it is here.
import { mediaIdsIn, type PullReply, RECORD_KINDS, type RecordKind, TRASHABLE_KINDS } from '@aqb/domain';

import { raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { applyStaged } from '../records/apply';
import { markUnsynced, markWhole } from '../records/marks';
import { ownedBy } from '../records/scope';
import { clearStaged, stagedFrom, stageRecords } from '../records/staging';
import type { Store } from '../store';
import { purgeRecords } from '../trash/purge';
import { queueMedia } from './media';
import { keepingBothNotes } from './note-conflicts';
import { dropUntouchedStarter } from './starter';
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
    for (const kind of RECORD_KINDS) await markUnsynced(tx, kind, raw('TRUE'));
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

/** The server has purged below what was deleted, as it knew things. Whatever was moved out or restored here goes again, whole. */
async function resendWhatWasPurged(tx: Transaction): Promise<void> {
  const purgedKinds: RecordKind[] = [];
  for (const kind of TRASHABLE_KINDS) {
    if (
      await tx.first(
        sql`SELECT 1 FROM stagedRecords WHERE ${stagedFrom('sync', kind)} AND record ->> 'purged' LIMIT 1`,
      )
    ) {
      purgedKinds.push(kind);
    }
  }
  for (const kind of TRASHABLE_KINDS) {
    if (!purgedKinds.some((purged) => ownedBy(kind, purged, raw('TRUE')))) continue;
    await markWhole(tx, kind, sql`NOT deleted AND id IN (SELECT id FROM unsynced WHERE kind = ${kind})`);
  }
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

/** Resolves to whether what arrived needs records that this device has purged, and that only a full pull brings. */
async function applyPulled(tx: Transaction): Promise<boolean> {
  await resendWhatWasPurged(tx);
  const { refilled, orphaned } = await keepingBothNotes(tx, () => applyStaged(tx, 'sync', { mode: 'sync' }));
  const { orphans = 0 } = await readSyncState(tx);
  await saveSyncState(tx, { orphans: orphaned });
  await purgeLateArrivals(tx);
  await dropUntouchedStarter(tx);
  return refilled || orphaned > orphans;
}

export async function pullChanges(store: Store, transport: SyncTransport): Promise<void> {
  const { cursor, stagedCursor } = await store.read(readSyncState);
  let since = stagedCursor ?? cursor;
  let pulledTwice = false;
  for (;;) {
    const page = await transport.pull(since || undefined);
    if (page.cursor === cursor && since === cursor) return;
    const from = since;
    await store.write((tx) => stagePage(tx, from, page));
    since = page.cursor;
    if (page.more) continue;

    const again = await store.write(async (tx) => {
      const needsEverything = (await applyPulled(tx)) && !pulledTwice;
      await saveSyncState(tx, {
        cursor: page.cursor,
        stagedCursor: needsEverything ? FROM_THE_START : undefined,
      });
      return needsEverything;
    });
    if (!again) return;
    [since, pulledTwice] = [FROM_THE_START, true];
  }
}
