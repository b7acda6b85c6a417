// "Check data": looks through the database and the media folder, mends what it can and says what it did.
import { mediaHash } from '@aqb/domain';

import { SET_ASIDE_FOLDER } from '../backup/set-aside';
import { asChore, between, ignoreProgress, type OnProgress, patientReader } from '../core/chores';
import { DatabaseDamage } from '../core/failures';
import { sql } from '../core/sql';
import { removeUnusedMedia } from '../media/clean-up';
import { listMediaFiles, mediaPath } from '../media/files';
import { referencedMedia } from '../media/references';
import type { Store } from '../store';
import { shrinkDatabase } from '../upkeep';
import { repairDerivedValues } from './derived';
import { repairLinks } from './links';
import { totalBytes } from './space';

export interface CheckReport {
  indexesRebuilt: boolean;
  linksMended: number;
  valuesCorrected: number;
  unusedMedia: { files: number; bytes: number };
  /** Named by a record, but not on the device or no longer what it was. Restoring an export brings them back. */
  missingMedia: number;
}

/** Longer than an editor takes to put a new image into its draft. */
const ATTACHING_MS = 5_000;

/** Indexes can be made again from their tables. Any other fault in the file is beyond repair. */
async function repairIndexes(store: Store): Promise<boolean> {
  const isSound = async () => (await store.read((db) => db.value(sql`PRAGMA integrity_check(1)`))) === 'ok';
  if (await isSound()) return false;
  await store.write((tx) => tx.run(sql`REINDEX`));
  if (!(await isSound())) throw new DatabaseDamage();
  return true;
}

/** A file that no longer matches its hash is moved out of the way of a good copy, and kept. */
async function countMissingMedia(store: Store, onProgress: OnProgress): Promise<number> {
  const { host } = store;
  const missing = await referencedMedia(patientReader(store));
  const files = (await listMediaFiles(host)).filter(({ id }) => missing.has(id));
  for (const [index, { id, name }] of files.entries()) {
    if ((await host.sha256(await host.files.read(mediaPath(id)))) === mediaHash(id)) missing.delete(id);
    else await host.files.rename(mediaPath(id), `${SET_ASIDE_FOLDER}/${name}`);
    await onProgress((index + 1) / files.length);
  }
  return missing.size;
}

/** Rejects with `DatabaseDamage` when the file itself is broken. Cancelling keeps the repairs made so far. */
export const checkData = (store: Store, onProgress = ignoreProgress): Promise<CheckReport> =>
  asChore(store, async () => {
    const indexesRebuilt = await repairIndexes(store);
    await onProgress(0.15);
    const linksMended = await store.write(repairLinks);
    await onProgress(0.3);
    const valuesCorrected = await store.write(repairDerivedValues);
    await onProgress(0.6);
    const missingMedia = await countMissingMedia(store, between(onProgress, 0.6, 1));
    const unused = await removeUnusedMedia(store, ATTACHING_MS);
    await shrinkDatabase(store);
    const unusedMedia = { files: unused.length, bytes: totalBytes(unused) };
    return { indexesRebuilt, linksMended, valuesCorrected, unusedMedia, missingMedia };
  });
