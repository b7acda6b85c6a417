// What is on disk after a kill.
import { createHash } from 'node:crypto';

import { mediaHash, type MediaId } from '@aqb/domain';

import { type Host, listBackups, mediaPath } from '../src';
import { backupPath } from '../src/backup/catalogue';
import { isSoundCopy } from '../src/backup/copies';
import { Reader } from '../src/core/reader';
import { referencedMedia } from '../src/media/references';
import { raw, sql } from '../testing';

/** These hold work in progress that the learner never sees, such as a file stored ahead of its record. */
const UNSEEN = ['media', 'mediaCopies', 'milestones'];

/** A hash of the format and of every row, derived values, Trash, undo and sync marks included. */
export async function digestOf(db: Reader): Promise<string> {
  const hash = createHash('sha256').update(`${await db.value(sql`PRAGMA user_version`)}`);
  const schema = await db.all<{ name: string; type: string }>(
    sql`SELECT name, type, sql FROM sqlite_schema ORDER BY name`,
  );
  hash.update(JSON.stringify(schema));
  for (const { name, type } of schema) {
    if (type !== 'table' || UNSEEN.includes(name)) continue;
    const rows = await db.all(sql`SELECT * FROM ${raw(name)}`);
    hash.update(
      rows
        .map((row) => JSON.stringify(row))
        .sort()
        .join(),
    );
  }
  return hash.digest('hex');
}

async function requireMedia(host: Host, ids: Iterable<MediaId>, namedBy: string): Promise<void> {
  for (const id of ids) {
    const bytes = await host.files.read(mediaPath(id)).catch(() => new Uint8Array());
    if ((await host.sha256(bytes)) !== mediaHash(id))
      throw new Error(`${namedBy} names ${id}, which is not whole.`);
  }
}

/** Throws if the database, a listed backup or a file that either names is not whole. */
export async function inspect(host: Host) {
  const backups = await listBackups(host);
  for (const backup of backups) {
    if (!(await isSoundCopy(host, backupPath(backup))))
      throw new Error(`Backup ${backup.number} is listed but damaged.`);
    await requireMedia(host, backup.media, `Backup ${backup.number}`);
  }
  const connection = await host.databases.openMain();
  try {
    const db = new Reader(connection, host);
    const integrity = await db.value(sql`PRAGMA integrity_check`);
    if (integrity !== 'ok') throw new Error(`The database is damaged: ${integrity}`);
    await requireMedia(host, await referencedMedia(db), 'The database');
    return { digest: await digestOf(db), backups };
  } finally {
    await connection.close();
  }
}
