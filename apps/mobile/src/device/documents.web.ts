// Picks a file with the browser's picker, and saves one as a download.
import { getDocumentAsync } from 'expo-document-picker';

import type { OutgoingFile, PickedDocument } from './documents';

/** Long enough for the browser to have started the download. */
const KEEP_URL_MS = 60_000;

export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file } = asset;
  URL.revokeObjectURL(asset.uri);
  return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}

export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}
