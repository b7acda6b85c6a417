// Files that another app hands over through "Open with".
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { type LocalFile, temporaryFile } from './local-files';

export type OnIncomingFiles = (files: Promise<LocalFile[]>) => void;

/** Android's mail and chat apps give an address without the file's name. Its format is told by its bytes. */
function nameIn(url: string): string {
  const name = decodeURIComponent(url.replace(/[?#].*/, '')).replace(/.*[/:]/, '');
  return /\.\w+$/.test(name) ? name : 'Opened file';
}

/** The right to read the address may lapse, so it is copied, under a name that the other app has no say in. */
async function takeCopy(url: string): Promise<LocalFile[]> {
  const name = nameIn(url);
  const copy = new File(Paths.cache, randomUUID());
  const original = new File(url);
  // iOS has made a copy already, which would stay for ever.
  await (/^file:.*\/Documents\/Inbox\/[^/]+$/.test(url) ? original.move(copy) : original.copy(copy));
  return [temporaryFile(name, copy)];
}

let startIsHandled = false;

/** Returns a stop. */
export function watchIncomingFiles(onFiles: OnIncomingFiles): () => void {
  const receive = (url: string | null) =>
    void (url && /^(file|content):/.test(url) && onFiles(takeCopy(url)));
  if (!startIsHandled) void Linking.getInitialURL().then(receive);
  startIsHandled = true;
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}
