// Copies the main database's file from inside SQLite's worker, while the app goes on writing to it.
import { handleAt, openEmptied, type SyncFile, writeFully } from '../browser-files/handles';

/** The page reaches this through a broadcast channel, as the worker itself is expo-sqlite's. */
export const LIVE_COPY_CHANNEL = 'live-copy';

const CHUNK_BYTES = 128 * 1024;
/** Between two turns, the worker answers the app's queries. */
const CHUNKS_IN_A_TURN = 8;
/** The first pass copies everything, and each later one what was written during the one before. */
const PASSES = 3;

interface DatabaseFile {
  size(): number;
  read(into: Uint8Array, at: number): void;
}

export function liveCopyOf(main: DatabaseFile) {
  let copy: SyncFile | undefined;
  /** The chunks that the copy lacks, or that have been written since they were copied. */
  const dirty = new Set<number>();

  function noteWrite(at: number, length: number): void {
    for (let chunk = Math.floor(at / CHUNK_BYTES); copy && chunk * CHUNK_BYTES < at + length; chunk += 1)
      dirty.add(chunk);
  }

  function copyChunk(chunk: number): void {
    const at = chunk * CHUNK_BYTES;
    const bytes = new Uint8Array(Math.max(0, Math.min(CHUNK_BYTES, main.size() - at)));
    main.read(bytes, at);
    writeFully(copy as SyncFile, bytes, at);
    dirty.delete(chunk);
  }

  const steps = {
    async begin(path: string) {
      copy = await openEmptied(await handleAt(path, true));
      noteWrite(0, main.size());
      for (let pass = 0; pass < PASSES; pass += 1) {
        for (const [index, chunk] of [...dirty].entries()) {
          copyChunk(chunk);
          if (index % CHUNKS_IN_A_TURN === 0) await new Promise((resolve) => setTimeout(resolve));
        }
      }
    },

    /** With no transaction open, this makes the copy that of one moment. */
    catchUp() {
      dirty.forEach(copyChunk);
      copy?.truncate(main.size());
    },

    /** Flushing here would hold up the app's queries, so it is left to the worker that verifies the copy. */
    close() {
      copy?.close();
      copy = undefined;
      dirty.clear();
    },
  };
  return { noteWrite, steps };
}

export type LiveCopySteps = ReturnType<typeof liveCopyOf>['steps'];
