// Takes in and hands over files that are too large to hold in memory.
import type { FileSource } from '@aqb/storage';
import { File, FileMode, Paths } from 'expo-file-system';

import { outboxFile, type PickedDocument, shareUri } from './documents';

export interface LargeFile {
  /** In the app's folder. */
  path: string;
  name: string;
  mimeType: string;
  /** It is not needed here afterwards. */
  temporary?: boolean;
}

/** Closing it removes the picker's copy. */
export function openPicked({ uri }: PickedDocument): FileSource {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      handle.close();
      file.delete();
    },
  };
}

export async function shareLargeFile({ path, name, mimeType, temporary }: LargeFile): Promise<void> {
  const file = new File(Paths.document, path);
  const outgoing = outboxFile(name);
  await (temporary ? file.move(outgoing) : file.copy(outgoing));
  await shareUri({ name, mimeType, uri: outgoing.uri });
}
