// Storage's file interface on a real folder, for tests and benchmarks.
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore } from '../src';

export function folderFiles(root: string): FileStore {
  const at = (path: string) => join(root, path);
  return {
    read: (path) => readFile(at(path)),
    async write(path, bytes) {
      await mkdir(dirname(at(path)), { recursive: true });
      await writeFile(`${at(path)}.part`, bytes);
      await rename(`${at(path)}.part`, at(path));
    },
    exists: async (path) => existsSync(at(path)),
    remove: (path) => rm(at(path), { force: true }),
  };
}
