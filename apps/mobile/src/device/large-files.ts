// Takes in and hands over files that are too large to hold in memory.
import type { FileSource } from '@aqb/storage';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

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

async function underItsName({ path, name, temporary }: LargeFile): Promise<File> {
  const file = new File(Paths.document, path);
  const outgoing = outboxFile(name);
  await (temporary ? file.move(outgoing) : file.copy(outgoing));
  return outgoing;
}

export const HAS_SHARE_SHEET: boolean = true;

/** The share sheet does not say whether the file went anywhere. */
export async function shareLargeFile(file: LargeFile): Promise<void> {
  await shareUri({ ...file, uri: (await underItsName(file)).uri });
}

/** iOS and Android have different codes for it. */
const isCancellation = (error: unknown) => /CANCELLED/.test(String((error as { code?: string }).code));

/** Saves into a folder that the learner picks. True once all of the file is there, and false if they cancel. */
export async function saveLargeFile(file: LargeFile): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: unknown) =>
    isCancellation(error) ? undefined : Promise.reject(error),
  );
  if (!folder) return false;
  const source = await underItsName(file);
  const taken = new Set(folder.list().map(({ name }) => name));
  let { name } = source;
  for (let number = 2; taken.has(name); number += 1)
    name = source.name.replace(/(\.\w+)?$/, ` (${number})$1`);
  source.rename(name);
  await source.copy(folder);
  return true;
}
