// Images and voice clips: files that never change, named by their content.
import { type MediaExtension, mediaFileName, type MediaId, mediaIdOf } from '@aqb/domain';

import type { Host, ListedFile } from '../core/host';
import { sql } from '../core/sql';
import type { Database } from '../database/database';

export const MEDIA_FOLDER = 'media';

export const mediaPath = (id: MediaId): string => `${MEDIA_FOLDER}/${mediaFileName(id)}`;

/** The id of what a write that was cut short left behind matches no reference. */
export type MediaFile = ListedFile & { id: MediaId };

export const listMediaFiles = async (host: Host): Promise<MediaFile[]> =>
  (await host.files.list(MEDIA_FOLDER)).map((file) => ({ ...file, id: `media:${file.name}` }));

/** The file is on disk before any row can name it. Storing the same bytes again adds nothing. */
export async function storeMedia(
  database: Database,
  bytes: Uint8Array,
  extension: MediaExtension,
): Promise<MediaId> {
  const { files, sha256 } = database.host;
  const id = mediaIdOf(await sha256(bytes), extension);
  await database.write(async (tx) => {
    if (!(await files.exists(mediaPath(id)))) await files.write(mediaPath(id), bytes);
    await tx.run(
      sql`INSERT OR REPLACE INTO media (id, bytes, storedAt) VALUES (${id}, ${bytes.length}, ${tx.now})`,
    );
  });
  return id;
}
