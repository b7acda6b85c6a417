// Writes files through access handles. Safari before 26 has no other way, and no other way can flush to the disk.
import { handleAt, locate, openEmptied, type SyncFile, writeFully } from './handles';
import { serve } from './remote-calls';

const PIECE_BYTES = 4 * 1024 * 1024;

const open = new Map<string, SyncFile>();

async function append(file: SyncFile, content: Blob | Uint8Array): Promise<void> {
  if (!(content instanceof Blob)) return writeFully(file, content, file.getSize());
  for (let start = 0; start < content.size; start += PIECE_BYTES)
    await append(file, new Uint8Array(await content.slice(start, start + PIECE_BYTES).arrayBuffer()));
}

function flushAndClose(file: SyncFile): void {
  try {
    file.flush();
  } finally {
    file.close();
  }
}

const writer = {
  /** The file gets its name only once all of it is on the disk. */
  async writeWhole(path: string, content: Blob | Uint8Array) {
    const { folder, name } = await locate(path, true);
    const part = await handleAt(`${path}.part`, true);
    try {
      const file = await openEmptied(part);
      await append(file, content).finally(() => flushAndClose(file));
      await part.move(folder, name);
    } catch (error) {
      await folder.removeEntry(part.name);
      throw error;
    }
  },

  create: async (path: string) => void open.set(path, await openEmptied(await handleAt(path, true))),

  append: (path: string, bytes: Uint8Array) => append(open.get(path) as SyncFile, bytes),

  async deflate(bytes: Uint8Array<ArrayBuffer>) {
    const packed = new Response(bytes).body?.pipeThrough(new CompressionStream('deflate-raw'));
    return new Uint8Array(await new Response(packed).arrayBuffer());
  },

  close(path: string) {
    const file = open.get(path);
    open.delete(path);
    if (file) flushAndClose(file);
  },
};

export type FileWriter = typeof writer;

serve(self, writer);
