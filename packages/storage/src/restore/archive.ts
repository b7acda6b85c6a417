// Restores an archive, all or nothing.
import { type MediaId, Refusal } from '@aqb/domain';

import { asJob } from '../database/jobs';
import { hasRoomFor } from '../core/free-space';
import { ignoreProgress } from '../core/progress';
import { listOf, sql } from '../core/sql';
import { listMediaFiles, mediaPath } from '../media/files';
import type { Database } from '../database/database';
import type { Archive } from '../archive/open';
import { DamagedRecord } from '../records/checking';
import { type RestoreAction, type Restored, restoreRecords } from './records';

/** Records are on disk twice until the restore commits: in their tables, and in SQLite's log. */
const RECORD_COPIES = 2;
/** How many bytes of media are restored in the time of one byte of records. */
const RECORD_COST = 10;

/** A file that has gained a row meanwhile was stored for some other purpose as well. */
const takeBack = (database: Database, ids: readonly MediaId[]) =>
  database.read(async (db) => {
    const stored = new Set(await db.column(sql`SELECT id FROM media WHERE id IN ${listOf(ids)}`));
    for (const id of ids) if (!stored.has(id)) await db.host.files.remove(mediaPath(id));
  });

export const restoreArchive = (
  database: Database,
  archive: Archive,
  action: RestoreAction,
  onProgress = ignoreProgress,
): Promise<Restored> =>
  asJob(database, async () => {
    const { host } = database;
    const { fileName, manifest, recordBytes, mediaBytes } = archive;
    const sizesHere = new Map((await listMediaFiles(host)).map(({ id, bytes }) => [id, bytes]));
    const lacking = manifest.media.filter((id) => sizesHere.get(id) !== mediaBytes(id));
    const lackingBytes = lacking.reduce((sum, id) => sum + mediaBytes(id), 0);
    if (!(await hasRoomFor(host, lackingBytes + RECORD_COPIES * recordBytes))) {
      throw new Refusal(
        `“${fileName}” is too large for the space left on this device. Nothing was restored.`,
      );
    }

    const added: MediaId[] = [];
    try {
      return await restoreRecords(
        database,
        {
          scope: manifest.scope,
          pages: archive.pages,
          trashLabels: manifest.trash,
          media: {
            share: lackingBytes / (lackingBytes + RECORD_COST * recordBytes || 1),
            async store(onStored) {
              for (const [index, id] of lacking.entries()) {
                await host.files.write(mediaPath(id), await archive.readMedia(id));
                if (!sizesHere.has(id)) added.push(id);
                await onStored((index + 1) / lacking.length);
              }
            },
            list: (tx) =>
              tx.insertRows(
                'media',
                manifest.media.map((id) => ({ id, bytes: mediaBytes(id), storedAt: tx.now })),
                'ON CONFLICT DO UPDATE SET storedAt = excluded.storedAt',
              ),
          },
        },
        action,
        onProgress,
      );
    } catch (error) {
      await takeBack(database, added);
      throw error instanceof DamagedRecord
        ? new Refusal(`“${fileName}” cannot be restored. ${error.message}`)
        : error;
    }
  });
