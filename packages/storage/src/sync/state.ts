// What this device remembers of the account that it syncs with.
import type { RecordKind } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

export interface SyncState {
  accountId?: string;
  /** Everything up to here has been applied. */
  cursor?: string;
  /** How far a pull that has yet to be applied has got. */
  stagedCursor?: string;
  /** How many pulled records stay staged, waiting for a parent. */
  orphans?: number;
  /** The pull under way has brought back something that was purged here. */
  refilled?: boolean;
  /** The pages that the server holds for the push under way. */
  pageIds?: string[];
  /** The server was asked to commit them, and its answer is not known. */
  committing?: boolean;
  /** The record format that the app had when it last pulled. */
  format?: number;
  /** The highest stamp that has been pushed or applied, and the highest that is staged. */
  highestStamp?: number;
  stagedStamp?: number;
  /** Attempts from this id on have yet to be counted in their questions' progress. */
  uncountedFrom?: number;
  /** How many files stayed behind in the last round, for want of room on the server. */
  filesLeft?: number;
  syncedAt?: number;
}

export const readSyncState = (db: Reader): Promise<SyncState> =>
  db.json(sql`SELECT json_group_object(key, json(value)) FROM syncState`);

/** A key that is given as undefined is forgotten. */
export async function saveSyncState(tx: Transaction, changes: SyncState): Promise<void> {
  const entries = Object.entries(changes);
  const forgotten = entries.flatMap(([key, value]) => (value === undefined ? key : []));
  if (forgotten.length > 0) await tx.run(sql`DELETE FROM syncState WHERE key IN ${listOf(forgotten)}`);
  const rows = entries.flatMap(([key, value]) =>
    value === undefined ? [] : { key, value: JSON.stringify(value) },
  );
  await tx.insertRows('syncState', rows, 'ON CONFLICT DO UPDATE SET value = excluded.value');
}

/** Its records stay marked, so they go out again. */
export async function abandonPush(tx: Transaction): Promise<void> {
  await tx.run(sql`DELETE FROM syncSent`);
  await saveSyncState(tx, { pageIds: undefined, committing: undefined });
}

/** Makes this the account that the device's data belongs to. Another than before gets everything. */
export async function syncWithAccount(tx: Transaction, accountId: string): Promise<void> {
  if ((await readSyncState(tx)).accountId === accountId) return;
  await abandonPush(tx);
  await saveSyncState(tx, {
    accountId,
    cursor: undefined,
    stagedCursor: undefined,
    syncedAt: undefined,
    filesLeft: undefined,
  });
}

/** Why a record is not synced. `detail` is the server's own complaint, for whoever runs it. */
export type SyncRefusal = { kind: RecordKind } & ({ code: 'tooLarge' } | { code: 'invalid'; detail: string });

export interface SyncStatus {
  accountId: string | null;
  syncedAt: number | null;
  /** Records that the server turned down, and why it did the first. */
  refused: number;
  refusal: SyncRefusal | null;
  filesLeft: number;
}

export async function readSyncStatus(db: Reader): Promise<SyncStatus> {
  const { accountId = null, syncedAt = null, filesLeft = 0 } = await readSyncState(db);
  const [refused, refusal] = await db.json<[number, SyncRefusal | null]>(sql`
    SELECT json_array(count(*), json(min(refusal))) FROM syncSent JOIN unsynced USING (kind, id) WHERE refusal IS NOT NULL`);
  return { accountId, syncedAt, refused, refusal, filesLeft };
}
