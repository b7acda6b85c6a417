// A phone cannot flush a file, so the database keeps a copy of each new one until the file is known to be whole.
import { mediaHash, type MediaId } from '@aqb/domain';

import type { Host } from '../core/host';
import { sql } from '../core/sql';
import type { Database } from '../database/database';
import { mediaPath } from './files';

/** Until then a read may come from memory, and proves nothing. Phones write a file out within about 30 seconds. */
const ON_DISK_AFTER_MS = 5 * 60_000;

const isWhole = async ({ files, sha256 }: Host, id: MediaId) =>
  (await files.exists(mediaPath(id))) && (await sha256(await files.read(mediaPath(id)))) === mediaHash(id);

/** Writes again each new file that a power cut has spoilt, and drops the copies of those that are safe. */
export async function verifyNewMedia(database: Database): Promise<void> {
  const { host } = database;
  const copies = await database.read((db) =>
    db.all<{ id: MediaId; writtenAt: number }>(sql`SELECT id, writtenAt FROM mediaCopies`),
  );
  const safe: MediaId[] = [];
  for (const { id, writtenAt } of copies) {
    if (await isWhole(host, id)) {
      if (Math.abs(host.now() - writtenAt) >= ON_DISK_AFTER_MS) safe.push(id);
      continue;
    }
    await database.write(async (tx) => {
      const copy = await tx.first<{ bytes: Uint8Array }>(sql`SELECT bytes FROM mediaCopies WHERE id = ${id}`);
      if (copy) await host.files.write(mediaPath(id), copy.bytes);
      await tx.run(sql`UPDATE mediaCopies SET writtenAt = ${tx.now} WHERE id = ${id}`);
    });
  }
  await database.writeInPieces(
    safe,
    async (tx, id) => void (await tx.run(sql`DELETE FROM mediaCopies WHERE id = ${id}`)),
  );
}
