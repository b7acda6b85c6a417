// Storage's file interface on the app's document folder.
import type { FileStore, ListedFile } from '@aqb/storage';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { letInterfaceRun } from './pacing';

/** Ends with a slash. Never store it: iOS moves the folder on every update. */
export const documentFolderUri = (): string => Paths.document.uri;

const fileAt = (path: string) => new File(Paths.document, path);

export const deviceFiles: FileStore = {
  // expo-file-system has no call for it.
  flushes: false,

  read: (path) => fileAt(path).bytes(),

  async write(path, bytes) {
    const part = fileAt(`${path}.part`);
    part.create({ intermediates: true, overwrite: true });
    part.write(bytes);
    await part.move(fileAt(path), { overwrite: true });
  },

  exists: async (path) => fileAt(path).exists,

  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
    await letInterfaceRun();
  },

  // Each call on a file waits for the disk, and there may be tens of thousands.
  async list(path) {
    const folder = new Directory(Paths.document, path);
    const listed: ListedFile[] = [];
    for (const { uri, isDirectory } of folder.exists ? folder.listAsRecords() : []) {
      const file = isDirectory ? undefined : new File(uri);
      if (file?.exists) listed.push({ name: file.name, bytes: file.size });
      await letInterfaceRun();
    }
    return listed;
  },

  async rename(from, to) {
    const target = fileAt(to);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await fileAt(from).move(target, { overwrite: true });
  },

  async create(path) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
