// "Check data": looks through the database and the media folder, mends what it can and says what it did.
import { mediaHash } from '@aqb/domain';

import { SET_ASIDE_FOLDER } from '../backup/set-aside';
import { asJob, patientReader } from '../database/jobs';
import { between, ignoreProgress, type OnProgress } from '../core/progress';
import { DatabaseDamage } from '../core/failures';
import { sql } from '../core/sql';
import { removeUnusedMedia } from '../upkeep/unused-media';
import { listMediaFiles, mediaPath } from '../media/files';
import { verifyNewMedia } from '../media/copies';
import { referencedMedia } from '../media/references';
import type { Database } from '../database/database';
import { shrinkDatabase } from '../upkeep/upkeep';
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
async function repairIndexes(database: Database): Promise<boolean> {
  const isSound = async () =>
    (await database.read((db) => db.value(sql`PRAGMA integrity_check(1)`))) === 'ok';
  if (await isSound()) return false;
  await database.write((tx) => tx.run(sql`REINDEX`));
  if (!(await isSound())) throw new DatabaseDamage();
  return true;
}

/** A file that no longer matches its hash is moved out of the way of a good copy, and kept. */
async function countMissingMedia(database: Database, onProgress: OnProgress): Promise<number> {
  const { host } = database;
  const missing = await referencedMedia(patientReader(database));
  const files = (await listMediaFiles(host)).filter(({ id }) => missing.has(id));
  for (const [index, { id, name }] of files.entries()) {
    if ((await host.sha256(await host.files.read(mediaPath(id)))) === mediaHash(id)) missing.delete(id);
    else await host.files.rename(mediaPath(id), `${SET_ASIDE_FOLDER}/${name}`);
    await onProgress((index + 1) / files.length);
  }
  return missing.size;
}

/** Rejects with `DatabaseDamage` when the file itself is broken. Cancelling keeps the repairs made so far. */
export const checkData = (database: Database, onProgress = ignoreProgress): Promise<CheckReport> =>
  asJob(database, async () => {
    const indexesRebuilt = await repairIndexes(database);
    await onProgress(0.15);
    const linksMended = await database.write(repairLinks);
    await onProgress(0.3);
    const valuesCorrected = await database.write(repairDerivedValues);
    await onProgress(0.6);
    await verifyNewMedia(database);
    const missingMedia = await countMissingMedia(database, between(onProgress, 0.6, 1));
    const unused = await removeUnusedMedia(database, ATTACHING_MS);
    await shrinkDatabase(database);
    const unusedMedia = { files: unused.length, bytes: totalBytes(unused) };
    return { indexesRebuilt, linksMended, valuesCorrected, unusedMedia, missingMedia };
  });
