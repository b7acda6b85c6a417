// Storage's file interface on the browser's origin-private file system.
import type { FileStore } from '@aqb/storage';

async function locate(path: string, create = false) {
  const folders = path.split('/');
  const name = folders.pop() as string;
  let folder = await navigator.storage.getDirectory();
  for (const child of folders) folder = await folder.getDirectoryHandle(child, { create });
  return { folder, name, handle: await folder.getFileHandle(name, { create }) };
}

function ignoreMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

const fileAt = async (path: string) => (await locate(path)).handle.getFile();

export const deviceFiles: FileStore = {
  read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  async write(path, bytes) {
    // The browser writes to a swap file, which replaces the content on `close`.
    const stream = await (await locate(path, true)).handle.createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
  },
  // A first write that was cut short leaves an empty file.
  exists: async (path) => Boolean((await fileAt(path).catch(ignoreMissing))?.size),
  async remove(path) {
    const found = await locate(path).catch(ignoreMissing);
    await found?.folder.removeEntry(found.name);
  },
};
