// Storage's file interface on a real folder, for tests and benchmarks.
import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileSource, FileStore } from '../src';

export function folderFiles(root: string): FileStore {
  const at = (path: string) => join(root, path);
  async function withFolders(path: string) {
    await mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  }
  return {
    flushes: false,
    read: (path) => readFile(at(path)),
    async write(path, bytes) {
      await writeFile(await withFolders(`${path}.part`), bytes);
      await rename(at(`${path}.part`), at(path));
    },
    exists: async (path) => existsSync(at(path)),
    remove: (path) => rm(at(path), { force: true }),
    list: async (folder) =>
      (existsSync(at(folder)) ? readdirSync(at(folder), { withFileTypes: true }) : [])
        .filter((entry) => entry.isFile())
        .map(({ name }) => ({ name, bytes: statSync(join(root, folder, name)).size })),
    rename: async (from, to) => rename(at(from), await withFolders(to)),
    async create(path) {
      const file = await open(await withFolders(path), 'w');
      return { write: (bytes) => file.appendFile(bytes), close: () => file.close() };
    },
    freeBytes: () => statfs(root).then(({ bavail, bsize }) => bavail * bsize),
  };
}

/** A file anywhere on this computer, as if the learner had picked it. */
export async function openFileSource(path: string): Promise<FileSource> {
  const file = await open(path);
  return {
    size: (await file.stat()).size,
    async read(offset, length) {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
    close: () => file.close(),
  };
}
