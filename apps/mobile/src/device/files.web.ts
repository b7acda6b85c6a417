// Storage's file interface on the browser's origin-private file system.
import type { FileStore, ListedFile } from '@aqb/storage';

/** Every current browser has these, but TypeScript's types leave them out. */
type Movable = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};
type Listable = FileSystemDirectoryHandle & { values(): AsyncIterable<FileSystemHandle> };

async function folderAt(names: string[], create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false) {
  const names = path.split('/');
  const name = names.pop() as string;
  return { name, folder: await folderAt(names, create) };
}

export async function handleAt(path: string, create = false) {
  const { folder, name } = await locate(path, create);
  return (await folder.getFileHandle(name, { create })) as Movable;
}

function ignoreMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

/** Stays on disk until it is read. */
export const blobAt = async (path: string): Promise<Blob> => (await handleAt(path)).getFile();

/** The browser writes to a swap file, which replaces the content on `close`. */
const streamTo = async (path: string) => (await handleAt(path, true)).createWritable();

/** A blob is copied by the browser, and never passes through the page's memory. */
export async function writeWhole(path: string, content: Blob | Uint8Array<ArrayBuffer>): Promise<void> {
  const stream = await streamTo(path);
  try {
    await stream.write(content);
    await stream.close();
  } catch (error) {
    if (!(await deviceFiles.exists(path))) await deviceFiles.remove(path);
    throw error;
  }
}

export const deviceFiles: FileStore = {
  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),

  write: (path, bytes) => writeWhole(path, bytes as Uint8Array<ArrayBuffer>),

  // A first write that was cut short leaves an empty file.
  exists: async (path) => Boolean((await blobAt(path).catch(ignoreMissing))?.size),

  remove: (path) =>
    locate(path)
      .then(({ folder, name }) => folder.removeEntry(name))
      .catch(ignoreMissing),

  async list(path) {
    const folder = (await folderAt(path.split('/')).catch(ignoreMissing)) as Listable | undefined;
    const listed: ListedFile[] = [];
    for await (const handle of folder?.values() ?? []) {
      // Chromium lists the swap file of a write that is under way.
      if (!(handle instanceof FileSystemFileHandle) || handle.name.endsWith('.crswap')) continue;
      const file = await handle.getFile().catch(ignoreMissing);
      if (file) listed.push({ name: file.name, bytes: file.size });
    }
    return listed;
  },

  async rename(from, to) {
    const { folder, name } = await locate(to, true);
    await (await handleAt(from)).move(folder, name);
  },

  async create(path) {
    const stream = await streamTo(path);
    return { write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>), close: () => stream.close() };
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
