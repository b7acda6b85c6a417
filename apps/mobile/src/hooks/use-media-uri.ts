// Where a stored image or clip can be opened from.
import { MEDIA_TYPES, mediaExtension, type MediaId } from '@aqb/domain';
import { mediaPath } from '@aqb/storage';
import { useEffect, useState } from 'react';

import { storedFileUri } from '../device/file-uri';
import { getDatabase } from '../stores/database';

/** Reports the address, or null and then the address once sync or a restore brings the file. Returns a stop. */
export function watchMediaUri(id: MediaId, report: (uri: string | null) => void): () => void {
  let waiting = true;
  async function look() {
    const uri = await storedFileUri(mediaPath(id), MEDIA_TYPES[mediaExtension(id)]).catch(() => null);
    if (waiting) report(uri);
    if (uri) stop();
  }
  const unsubscribe = getDatabase().subscribe((tables) => void (tables.has('media') && look()));
  function stop() {
    waiting = false;
    unsubscribe();
  }
  void look();
  return stop;
}

/** Undefined while it is looked up, and null while the file is missing. */
export function useMediaUri(id: MediaId): string | null | undefined {
  const [found, setFound] = useState<{ id: MediaId; uri: string | null }>();
  useEffect(() => watchMediaUri(id, (uri) => setFound({ id, uri })), [id]);
  return found?.id === id ? found.uri : undefined;
}
