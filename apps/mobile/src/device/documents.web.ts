// Picks a file with the browser's picker, and saves one as a download.
import { getDocumentAsync } from 'expo-document-picker';

import type { OutgoingFile, PickedDocument, StoredFile } from './documents';

/** Long enough for the browser to have started the download. */
const KEEP_URL_MS = 60_000;

export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    name: file.name,
    size: file.size,
    uri,
    file,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const uri = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  await shareUri({ name, mimeType, uri });
  setTimeout(() => URL.revokeObjectURL(uri), KEEP_URL_MS);
}

export async function shareUri({ name, uri }: StoredFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
