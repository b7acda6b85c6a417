// Images and voice clips: files that never change, named by their content.
import { type MediaExtension, mediaFileName, type MediaId, mediaIdOf } from '@aqb/domain';

import { sql } from '../core/sql';
import type { Store } from '../store';

export const mediaPath = (id: MediaId): string => `media/${mediaFileName(id)}`;

/** The file is on disk before any row can name it. Storing the same bytes again adds nothing. */
export async function storeMedia(
  store: Store,
  bytes: Uint8Array,
  extension: MediaExtension,
): Promise<MediaId> {
  const { files, sha256 } = store.host;
  const id = mediaIdOf(await sha256(bytes), extension);
  await store.write(async (tx) => {
    if (!(await files.exists(mediaPath(id)))) await files.write(mediaPath(id), bytes);
    await tx.run(
      sql`INSERT OR REPLACE INTO media (id, bytes, storedAt) VALUES (${id}, ${bytes.length}, ${tx.now})`,
    );
  });
  return id;
}
