// What the app does by itself now and then: the daily backup, purging Trash and giving space back.
import { discardExports } from './archive/export';
import { backUpIfDue } from './backup/back-up';
import { asChore } from './core/chores';
import { isDamage } from './core/failures';
import { lastTimeOf, noteMilestone } from './core/milestones';
import { DAY } from './core/time';
import { removeUnusedMedia } from './media/clean-up';
import { clearStaged } from './records/staging';
import type { Store } from './store';
import { purgeExpiredTrash } from './trash/emptying';

/** A browser goes on reading an export for as long as its download takes. */
const HANDOVER_MS = 60 * 60 * 1000;

/** Moves the write-ahead log into the database, whose file changes its size only then. */
const foldLog = (store: Store) => store.exclusive((connection) => connection.exec('PRAGMA wal_checkpoint'));

/** Run it as a chore. Drops what an interrupted restore had staged, and gives empty pages back to the device. */
export async function shrinkDatabase(store: Store): Promise<void> {
  await store.write((tx) => clearStaged(tx, 'archive'));
  await store.exclusive((connection) => connection.exec('PRAGMA incremental_vacuum'));
  await foldLog(store);
}

/** Media goes once it is unused and a day old. */
export const reclaimSpace = (store: Store): Promise<void> =>
  asChore(store, async () => {
    await shrinkDatabase(store);
    await removeUnusedMedia(store, DAY);
    await store.write((tx) => noteMilestone(tx, 'mediaCleanUp'));
  });

/** Cheap when nothing is due, so it may be called often. */
export async function runUpkeep(store: Store): Promise<void> {
  await asChore(store, () => discardExports(store.host, HANDOVER_MS));
  const failures: unknown[] = [];
  // A step that found no room must not stop those that make room. Damage stops everything.
  for (const step of [foldLog, backUpIfDue])
    await step(store).catch((error: unknown) => failures.push(error));
  if (!failures.some(isDamage)) {
    await store.write(purgeExpiredTrash);
    const last = await store.read((db) => lastTimeOf(db, 'mediaCleanUp'));
    if (Math.abs(store.host.now() - (last ?? 0)) >= DAY) await reclaimSpace(store);
  }
  if (failures.length > 0) throw failures[0];
}
