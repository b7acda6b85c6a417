// The files of an import, which are read a piece at a time since a package can be larger than memory.
import type { ByteSource } from '@aqb/formats';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';

export interface LocalFile extends ByteSource {
  /** Removes the copy that the system made for the app. */
  release?(): void;
}

/** Each read opens the file anew, as a phone allows few open files and a learner may pick hundreds of pictures. */
const sourceOf = (name: string, file: File): ByteSource => ({
  name,
  size: file.size,
  async read(offset, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});

export const temporaryFile = (name: string, file: File): LocalFile => ({
  ...sourceOf(name, file),
  release: () => void (file.exists && file.delete()),
});

/** Empty if the learner cancels. Android reports CSV and Markdown under many types, so any file is offered. */
export async function pickFiles(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return assets?.map(({ name, uri }) => temporaryFile(name, new File(uri))) ?? [];
}

/** `path` is in the app's folder. */
export const storedFile = async (name: string, path: string): Promise<LocalFile> =>
  sourceOf(name, new File(Paths.document, path));
