// Storage's file interface on the app's document folder.
import type { FileStore } from '@aqb/storage';
import { File, Paths } from 'expo-file-system';

const fileAt = (path: string) => new File(Paths.document, path);

export const deviceFiles: FileStore = {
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
  },
};
