// Images and voice clips: files that never change, named by their content.
import { type MediaExtension, mediaFileName, type MediaId, mediaIdOf } from '@aqb/domain';

import type { Host, ListedFile } from '../core/host';
import { blob, inBatches, sql } from '../core/sql';
import type { Database } from '../database/database';

export const MEDIA_FOLDER = 'media';

export const mediaPath = (id: MediaId): string => `${MEDIA_FOLDER}/${mediaFileName(id)}`;

/** The id of what a write that was cut short left behind matches no reference. */
export type MediaFile = ListedFile & { id: MediaId };

export const listMediaFiles = async (host: Host): Promise<MediaFile[]> =>
  (await host.files.list(MEDIA_FOLDER)).map((file) => ({ ...file, id: `media:${file.name}` }));

export interface NewMedia {
  bytes: Uint8Array;
  extension: MediaExtension;
}

const WRITTEN_TOGETHER = 8;

/**
 * Each file is written before any row can name it. Storing the same bytes again adds nothing. Where files cannot
 * be flushed, the database keeps a copy until `verifyNewMedia` has found the file whole.
 */
export async function storeMediaBatch(database: Database, media: readonly NewMedia[]): Promise<MediaId[]> {
  const { files, sha256 } = database.host;
  const named = await Promise.all(
    media.map(async ({ bytes, extension }) => [mediaIdOf(await sha256(bytes), extension), bytes] as const),
  );
  await database.writeInPieces([...inBatches([...new Map(named)], WRITTEN_TOGETHER)], async (tx, piece) => {
    const writes = piece.map(async ([id, bytes]) => {
      if (await files.exists(mediaPath(id))) return [];
      await files.write(mediaPath(id), bytes);
      return { id, bytes };
    });
    // A failure waits for the other writes, so that none outlives the transaction.
    await Promise.allSettled(writes);
    const written = (await Promise.all(writes)).flat();
    for (const { id, bytes } of files.flushes ? [] : written) {
      await tx.run(
        sql`INSERT OR REPLACE INTO mediaCopies (id, writtenAt, bytes) VALUES (${id}, ${tx.now}, ${blob(bytes)})`,
      );
    }
    await tx.insertRows(
      'media',
      piece.map(([id, bytes]) => ({ id, bytes: bytes.length, storedAt: tx.now })),
      'ON CONFLICT DO UPDATE SET storedAt = excluded.storedAt',
    );
  });
  return named.map(([id]) => id);
}

export const storeMedia = async (
  database: Database,
  bytes: Uint8Array,
  extension: MediaExtension,
): Promise<MediaId> => (await storeMediaBatch(database, [{ bytes, extension }]))[0] as MediaId;
