// Picks a file with the system's picker, and hands one to the share sheet.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedDocument {
  name: string;
  /** Known before the file is read, so that one that is too large can be refused at once. */
  size: number;
  /** With `file` in a browser, for reading a large file a part at a time. */
  uri: string;
  file?: Blob;
  read(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | Uint8Array;
}

/** Resolves to null if the learner cancels. Android reports CSV and Markdown under many types, so any file is offered. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  // Android's size is only what the providing app claims, so the copy is measured.
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, uri: asset.uri, read: () => file.bytes() };
}

/** The place for a file that is about to be shared. */
export function outboxFile(name: string): File {
  // The receiving app may read the file after the sheet closes, so it stays until the next one is shared.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name.replace(/[\\/:*?"<>|#%[\]{}^`\p{Cc}]/gu, '-'));
}

export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = outboxFile(name);
  file.create();
  file.write(content);
  await shareUri({ name, mimeType, uri: file.uri });
}

export type StoredFile = Omit<OutgoingFile, 'content'> & { uri: string };

/** Shares a file that exists already. A phone keeps the name that it has on disk. */
export const shareUri = ({ name, mimeType, uri }: StoredFile): Promise<void> =>
  shareAsync(uri, { mimeType, dialogTitle: name });
