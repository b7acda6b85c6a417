// Removes media files that nothing needs any more.
import { listBackups } from '../backup/catalogue';
import { mediaKeptAside } from '../backup/set-aside';
import { patientReader } from '../core/chores';
import type { Reader } from '../core/reader';
import { listOf, sql } from '../core/sql';
import type { Store } from '../store';
import { listMediaFiles, MEDIA_FOLDER, type MediaFile } from './files';
import { referencedMedia } from './references';

const holds = new WeakMap<Store, number>();

/** Nothing is cleaned up during `work`, so it may fetch files long before it writes the rows that name them. */
export async function holdingMedia<Value>(store: Store, work: () => Promise<Value>): Promise<Value> {
  const add = (amount: number) => holds.set(store, (holds.get(store) ?? 0) + amount);
  add(1);
  try {
    return await work();
  } finally {
    add(-1);
  }
}

async function unusedAmong(db: Reader, files: MediaFile[], grace: number): Promise<MediaFile[]> {
  if (files.length === 0) return [];
  const used = await referencedMedia(db);
  const recent = sql`SELECT id FROM media WHERE abs(${db.host.now()} - storedAt) < ${grace}`;
  const spared = new Set([...used, ...(await db.column<string>(recent))]);
  return files.filter(({ id }) => !spared.has(id));
}

/**
 * Run it as a chore. A file stored less than `grace` milliseconds ago stays, as an open editor may be about
 * to name it. Resolves to the files removed.
 */
export async function removeUnusedMedia(store: Store, grace: number): Promise<MediaFile[]> {
  const { host } = store;
  const backups = await listBackups(host);
  const kept = new Set([...backups.flatMap(({ media }) => media), ...(await mediaKeptAside(host))]);
  const candidates = (await listMediaFiles(host)).filter(({ id }) => !kept.has(id));

  // A reference can move while the survey runs, so whatever it finds is looked for again with writes held back.
  const suspects = await unusedAmong(patientReader(store), candidates, grace);
  if (suspects.length === 0) return [];
  return store.write(async (tx) => {
    if (holds.get(store)) return [];
    const unused = await unusedAmong(tx, suspects, grace);
    for (const { name } of unused) await host.files.remove(`${MEDIA_FOLDER}/${name}`);
    await tx.run(sql`DELETE FROM media WHERE id IN ${listOf(unused.map(({ id }) => id))}`);
    return unused;
  });
}
