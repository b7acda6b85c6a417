// Removes media files that nothing needs any more.
import type { MediaId } from '@aqb/domain';

import { listBackups } from '../backup/catalogue';
import { mediaKeptAside } from '../backup/set-aside';
import { patientReader } from '../database/jobs';
import type { Reader } from '../core/reader';
import { listOf, sql } from '../core/sql';
import type { Database } from '../database/database';
import { listMediaFiles, MEDIA_FOLDER, type MediaFile } from '../media/files';
import { referencedMedia } from '../media/references';

const holds = new WeakMap<Database, number>();

/** Nothing is cleaned up during `work`, so it may fetch files long before it writes the rows that name them. */
export async function holdingMedia<Value>(database: Database, work: () => Promise<Value>): Promise<Value> {
  const add = (amount: number) => holds.set(database, (holds.get(database) ?? 0) + amount);
  add(1);
  try {
    return await work();
  } finally {
    add(-1);
  }
}

const pins = new WeakMap<Database, Set<ReadonlySet<MediaId>>>();

/** Spares the files that `ids` holds at the time, until the result is called. It is for an undo list in memory. */
export function pinMedia(database: Database, ids: ReadonlySet<MediaId>): () => void {
  pins.set(database, (pins.get(database) ?? new Set()).add(ids));
  return () => void pins.get(database)?.delete(ids);
}

const isPinned = (database: Database, id: MediaId) =>
  [...(pins.get(database) ?? [])].some((ids) => ids.has(id));

async function unusedAmong(db: Reader, files: MediaFile[], grace: number): Promise<MediaFile[]> {
  if (files.length === 0) return [];
  const used = await referencedMedia(db);
  const recent = sql`SELECT id FROM media WHERE abs(${db.host.now()} - storedAt) < ${grace}`;
  const spared = new Set([...used, ...(await db.column<string>(recent))]);
  return files.filter(({ id }) => !spared.has(id));
}

/**
 * Run it as a job. A file stored less than `grace` milliseconds ago stays, as an open editor may be about
 * to name it. Resolves to the files removed.
 */
export async function removeUnusedMedia(database: Database, grace: number): Promise<MediaFile[]> {
  const { host } = database;
  const backups = await listBackups(host);
  const kept = new Set([...backups.flatMap(({ media }) => media), ...(await mediaKeptAside(host))]);
  const candidates = (await listMediaFiles(host)).filter(({ id }) => !kept.has(id));

  // A reference can move while the survey runs, so whatever it finds is looked for again with writes held back.
  const suspects = await unusedAmong(patientReader(database), candidates, grace);
  if (suspects.length === 0) return [];
  return database.write(async (tx) => {
    if (holds.get(database)) return [];
    const unused = (await unusedAmong(tx, suspects, grace)).filter(({ id }) => !isPinned(database, id));
    for (const { name } of unused) await host.files.remove(`${MEDIA_FOLDER}/${name}`);
    const ids = listOf(unused.map(({ id }) => id));
    await tx.run(sql`DELETE FROM media WHERE id IN ${ids}`);
    await tx.run(sql`DELETE FROM mediaCopies WHERE id IN ${ids}`);
    return unused;
  });
}
