// Picks a picture and stores it, with guidance when the learner has denied access.
import type { MediaId } from '@aqb/domain';
import { storeMedia } from '@aqb/storage';
import { useLayoutEffect, useRef } from 'react';

import { takeTemporaryFile } from '../device/file-uri';
import { type ImageOrigin, pickImage } from '../device/image-picker';
import { explainDenial } from '../workflows/permissions';
import { useAction } from './use-action';
import { useImageUnderWay } from './use-after-images';

/** `onAdd` is the one from the newest render, as the learner may go on typing while a picture is scaled. */
export function useImageAttachment(onAdd: (id: MediaId, size: { width: number; height: number }) => void) {
  const { run, busy } = useAction();
  useImageUnderWay(busy);
  const latest = useRef(onAdd);
  useLayoutEffect(() => void (latest.current = onAdd));

  const attach = (origin: ImageOrigin) =>
    void run(async (database) => {
      const picked = await pickImage(origin);
      if (picked === 'denied')
        return explainDenial(origin === 'camera' ? 'Camera' : 'Photos', 'add a picture');
      if (picked === 'cancelled') return;
      const { uri, extension, width, height } = picked;
      latest.current(await storeMedia(database, await takeTemporaryFile(uri), extension), { width, height });
    });
  return { attach, busy };
}
