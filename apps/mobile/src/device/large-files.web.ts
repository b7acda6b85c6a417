// Takes in and hands over files that are too large to hold in memory. Both stay on disk, as blobs.
import type { FileSource } from '@aqb/storage';

import { type PickedDocument, shareUri } from './documents';
import { blobAt } from './files.web';
import type { LargeFile } from './large-files';

export function openPicked({ file = new Blob(), uri }: PickedDocument): FileSource {
  return {
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: async () => URL.revokeObjectURL(uri),
  };
}

/** The download reads the file where it is, so upkeep removes a temporary one later. */
export async function shareLargeFile({ path, name, mimeType }: LargeFile): Promise<void> {
  const blob = await blobAt(path);
  await shareUri({ name, mimeType, uri: URL.createObjectURL(blob.slice(0, blob.size, mimeType)) });
}

export const HAS_SHARE_SHEET: boolean = false;

export const saveLargeFile = (file: LargeFile): Promise<boolean> => shareLargeFile(file).then(() => true);
