// Files that records name travel apart from them, once each. The queues survive a restart.
import { LIMITS, mediaExtension, type MediaId, MISSING_MEDIA_BATCH } from '@aqb/domain';

import { inBatches, listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { mediaPath, storeMedia } from '../media/files';
import type { Database } from '../database/database';
import type { SyncTransport } from './transport';

type Direction = 'up' | 'down';

export async function queueMedia(
  tx: Transaction,
  direction: Direction,
  ids: readonly MediaId[],
): Promise<void> {
  if (ids.length === 0) return;
  await tx.run(
    sql`INSERT OR IGNORE INTO syncMedia (direction, mediaId) SELECT ${direction}, value FROM ${listOf(ids)}`,
  );
}

const queued = (database: Database, direction: Direction) =>
  database.read((db) =>
    db.column<MediaId>(sql`SELECT mediaId FROM syncMedia WHERE direction = ${direction}`),
  );

const dequeue = (database: Database, direction: Direction, id: MediaId) =>
  database.write((tx) =>
    tx.run(sql`DELETE FROM syncMedia WHERE direction = ${direction} AND mediaId = ${id}`),
  );

const isHere = (database: Database, id: MediaId) => database.host.files.exists(mediaPath(id));

/** So that other devices find the files with the records. After a failure, the commit's answer asks for the rest. */
export async function uploadAhead(
  database: Database,
  transport: SyncTransport,
  ids: Iterable<MediaId>,
): Promise<void> {
  try {
    for (const id of ids) if (await isHere(database, id)) await transport.upload(id);
  } catch {
    // One that does not fit must not hold back the records.
  }
}

/**
 * Resolves to how many files do not fit, and stay queued. One that no record on the server names any more is
 * dropped, and one that this device lacks too is left to the device that has it.
 */
export async function uploadQueued(database: Database, transport: SyncTransport): Promise<number> {
  let left = 0;
  for (const batch of inBatches(await queued(database, 'up'), MISSING_MEDIA_BATCH)) {
    const reply = await transport.wantedMedia(batch);
    const wanted = new Set(reply.ids);
    let { freeBytes } = reply;
    for (const id of batch) {
      if (wanted.has(id) && (await isHere(database, id))) {
        const bytes = await database.read((db) => db.count(sql`SELECT bytes FROM media WHERE id = ${id}`));
        if (bytes > Math.min(freeBytes, LIMITS.fileBytes)) {
          left += 1;
          continue;
        }
        await transport.upload(id);
        freeBytes -= bytes;
      }
      await dequeue(database, 'up', id);
    }
  }
  return left;
}

/** A file that has yet to reach the server stays queued. */
export async function downloadQueued(database: Database, transport: SyncTransport): Promise<void> {
  for (const batch of inBatches(await queued(database, 'down'), MISSING_MEDIA_BATCH)) {
    const notThere = new Set(await transport.missingMedia(batch));
    for (const id of batch) {
      if (!(await isHere(database, id))) {
        if (notThere.has(id)) continue;
        const stored = await storeMedia(database, await transport.download(id), mediaExtension(id));
        if (stored !== id) throw new Error('A file was damaged on its way from the server.');
      }
      await dequeue(database, 'down', id);
    }
  }
}
