// The files of an import. They stay on disk, as blobs, since a package can be larger than memory.
import { getDocumentAsync } from 'expo-document-picker';

import { blobAt } from './files.web';
import type { LocalFile } from './local-files';

export const fileOfBlob = (name: string, blob: Blob): LocalFile => ({
  name,
  size: blob.size,
  read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});

export async function pickFiles(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return assets?.flatMap(({ name, file }) => (file ? fileOfBlob(name, file) : [])) ?? [];
}

export const storedFile = async (name: string, path: string): Promise<LocalFile> =>
  fileOfBlob(name, await blobAt(path));
