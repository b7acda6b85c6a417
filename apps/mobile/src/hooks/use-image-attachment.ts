// Picks a picture and stores it, with guidance when the learner has denied access.
import type { MediaId } from '@aqb/domain';
import { type Database, storeMedia } from '@aqb/storage';
import { useLayoutEffect, useRef } from 'react';

import { takeTemporaryFile } from '../device/file-uri';
import {
  type ImageFile,
  type ImageOrigin,
  pickImage,
  type ScaledImage,
  scaleDown,
} from '../device/image-picker';
import { explainDenial } from '../workflows/permissions';
import { useAction } from './use-action';
import { useImageUnderWay } from './use-after-images';

/** `onAdd` is the one from the newest render, as the learner may go on typing while a picture is scaled. */
export function useImageAttachment(onAdd: (id: MediaId, size: { width: number; height: number }) => void) {
  const { run, busy } = useAction();
  useImageUnderWay(busy);
  const latest = useRef(onAdd);
  useLayoutEffect(() => void (latest.current = onAdd));

  const add = async (database: Database, { uri, extension, width, height }: ScaledImage) => {
    const id = await storeMedia(database, await takeTemporaryFile(uri), extension);
    latest.current(id, { width, height });
  };
  const attach = (origin: ImageOrigin) =>
    void run(async (database) => {
      const picked = await pickImage(origin);
      if (picked === 'denied')
        return explainDenial(origin === 'camera' ? 'Camera' : 'Photos', 'add a picture');
      if (picked !== 'cancelled') await add(database, picked);
    });
  /** For pictures that were pasted or dropped. */
  const attachFiles = (files: readonly ImageFile[]) =>
    void run(async (database) => {
      for (const file of files) await add(database, await scaleDown(file));
    });
  return { attach, attachFiles, busy };
}
