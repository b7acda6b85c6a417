// What this device remembers of the account that it syncs with.
import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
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
  /** The server was asked to land them, and its answer is not known. */
  landing?: boolean;
  syncedAt?: number;
}

export const readSyncState = (db: Reader): Promise<SyncState> =>
  db.json(sql`SELECT json_group_object(key, json(value)) FROM syncState`);

/** A key that is given as undefined is forgotten. */
export async function saveSyncState(tx: Transaction, changes: SyncState): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await tx.run(
      value === undefined
        ? sql`DELETE FROM syncState WHERE key = ${key}`
        : sql`INSERT OR REPLACE INTO syncState (key, value) VALUES (${key}, ${JSON.stringify(value)})`,
    );
  }
}

/** Its records stay marked, so they go out again. */
export async function abandonPush(tx: Transaction): Promise<void> {
  await tx.run(sql`DELETE FROM syncSent`);
  await saveSyncState(tx, { pageIds: undefined, landing: undefined });
}

/** Makes this the account that the device's data belongs to. Another than before gets everything. */
export async function syncWithAccount(tx: Transaction, accountId: string): Promise<void> {
  if ((await readSyncState(tx)).accountId === accountId) return;
  await abandonPush(tx);
  await saveSyncState(tx, { accountId, cursor: undefined, stagedCursor: undefined, syncedAt: undefined });
}

export interface SyncStatus {
  accountId: string | null;
  syncedAt: number | null;
  /** Records that the server turned down, and why it did the first. */
  refused: number;
  refusal: string | null;
}

export async function readSyncStatus(db: Reader): Promise<SyncStatus> {
  const { accountId = null, syncedAt = null } = await readSyncState(db);
  const refusals = await db.first<Pick<SyncStatus, 'refused' | 'refusal'>>(
    sql`SELECT count(*) AS refused, min(refusal) AS refusal FROM syncSent JOIN unsynced USING (kind, id) WHERE refusal IS NOT NULL`,
  );
  return { accountId, syncedAt, refused: 0, refusal: null, ...refusals };
}
