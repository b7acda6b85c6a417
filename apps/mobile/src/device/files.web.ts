// Storage's file interface on the browser's origin-private file system.
import type { FileStore, Host, ListedFile } from '@aqb/storage';

import { folderAt, handleAt, locate } from './browser-files/handles';
import { type Call, callerOf } from './browser-files/remote-calls';
import type { FileWriter } from './browser-files/write-worker';

let started: Call<FileWriter> | undefined;

const writer = () =>
  (started ??= callerOf<FileWriter>(
    new Worker(new URL('./browser-files/write-worker', window.location.href)),
  ));

/** Posting a view copies the whole buffer behind it. */
const trimmed = (bytes: Uint8Array) =>
  bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);

function ignoreMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

/** Stays on disk until it is read. */
export const blobAt = async (path: string): Promise<Blob> => (await handleAt(path)).getFile();

/** A blob is copied a piece at a time, and never passes through the page's memory. */
export const writeWhole = (path: string, content: Blob | Uint8Array): Promise<void> =>
  writer()('writeWhole', path, content instanceof Blob ? content : trimmed(content));

export const deflateAside: Host['deflate'] = (bytes) =>
  writer()('deflate', trimmed(bytes) as Uint8Array<ArrayBuffer>);

export const deviceFiles: FileStore = {
  flushes: true,

  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),

  write: writeWhole,

  // Up to version 1.1, a write that was cut short left an empty file.
  exists: async (path) => Boolean((await blobAt(path).catch(ignoreMissing))?.size),

  remove: (path) =>
    locate(path)
      .then(({ folder, name }) => folder.removeEntry(name))
      .catch(ignoreMissing),

  async list(path) {
    const folder = await folderAt(path.split('/')).catch(ignoreMissing);
    const listed: ListedFile[] = [];
    for await (const handle of folder?.values() ?? []) {
      const file = handle instanceof FileSystemFileHandle && (await handle.getFile().catch(ignoreMissing));
      if (file) listed.push({ name: file.name, bytes: file.size });
    }
    return listed;
  },

  async rename(from, to) {
    const { folder, name } = await locate(to, true);
    await (await handleAt(from)).move(folder, name);
  },

  async create(path) {
    await writer()('create', path);
    return {
      write: (bytes) => writer()('append', path, trimmed(bytes)),
      close: () => writer()('close', path),
    };
  },

  async freeBytes() {
    // Safari 16 gives no estimate.
    const { quota = Infinity, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
    return quota - usage;
  },
};
