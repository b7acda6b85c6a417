// The files of an import. They stay on disk, as blobs, since a package can be larger than memory.
import { getDocumentAsync } from 'expo-document-picker';

import { blobAt } from './files.web';
import type { LocalFile } from './local-files';

/** Each read of a blob takes about a millisecond, however short, and a zip's entries are small and side by side. */
const READ_AHEAD_BYTES = 256 * 1024;

export function fileOfBlob(name: string, blob: Blob): LocalFile {
  const bytesAt = async (offset: number, length: number) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  let ahead = { start: 0, bytes: new Uint8Array() };
  return {
    name,
    size: blob.size,
    async read(offset, length) {
      if (length >= Math.min(READ_AHEAD_BYTES, blob.size)) return bytesAt(offset, length);
      if (offset < ahead.start || offset + length > ahead.start + ahead.bytes.length)
        ahead = { start: offset, bytes: await bytesAt(offset, READ_AHEAD_BYTES) };
      return ahead.bytes.slice(offset - ahead.start, offset - ahead.start + length);
    },
  };
}

export async function pickFiles(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return assets?.flatMap(({ name, file }) => (file ? fileOfBlob(name, file) : [])) ?? [];
}

export const storedFile = async (name: string, path: string): Promise<LocalFile> =>
  fileOfBlob(name, await blobAt(path));
