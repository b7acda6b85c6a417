// Opens a zipped question file within stated limits. Its names are only ever looked up, never used as paths.
import { Refusal } from '@aqb/domain';
import { BrokenZip, entryChunks, joinBytes, readEntry, readZipDirectory, sourceOfBytes } from '@aqb/zip';
import type { ByteSource, ZipEntry } from '@aqb/zip';

import type { Checkpoint } from '../found';
import { decodeText } from '../text';

export interface ZipLimits {
  entries: number;
  /** Of all entries together. */
  unpackedMb: number;
}

export const DOCUMENT_LIMITS: ZipLimits = { entries: 50_000, unpackedMb: 500 };
/** For a deck or a bank with all its pictures. */
export const PACKAGE_LIMITS: ZipLimits = { entries: 200_000, unpackedMb: 8_192 };
/** For an entry that is held in memory whole. */
const LARGEST_ENTRY_MB = 100;
/** What a phone can parse between two frames or so. */
const CHUNK_BYTES = 64 * 1024;

export interface Zip {
  /** Files only, without the resource forks that macOS adds. */
  names: string[];
  has(name: string): boolean;
  /** Unpacked. */
  sizeOf(name: string): number;
  read(name: string): Promise<Uint8Array>;
  /** Streams an entry of any size. `checkpoint` is told the share of this entry that is done. */
  chunks(name: string, checkpoint?: Checkpoint): AsyncIterable<Uint8Array>;
}

export const damagedFile = (fault: string): Refusal =>
  new Refusal(`This file is damaged: ${fault}. Save or download it again.`);

function explain(error: unknown): never {
  throw error instanceof BrokenZip ? damagedFile(error.message) : error;
}

/** Windows writes names in its own code page. They are decoded together, as one is too short to tell by. */
async function byName(entries: ZipEntry[]): Promise<Map<string, ZipEntry>> {
  const lineBreak = Uint8Array.of(10);
  const lines = entries.flatMap(({ undeclaredName }) => (undeclaredName ? [undeclaredName, lineBreak] : []));
  const decoded = lines.length > 0 ? (await decodeText(joinBytes(lines))).split('\n').reverse() : [];
  const nameOf = (entry: ZipEntry) => (entry.undeclaredName && decoded.pop()) ?? entry.name;
  return new Map(entries.map((entry) => [nameOf(entry).replaceAll('\\', '/').normalize(), entry]));
}

export async function openZip(file: ByteSource | Uint8Array, limits = DOCUMENT_LIMITS): Promise<Zip> {
  const source = 'read' in file ? file : sourceOfBytes(file);
  const listed = [...(await readZipDirectory(source).catch(explain)).values()];
  if (listed.length > limits.entries) {
    const most = limits.entries.toLocaleString('en');
    throw new Refusal(`This file holds over ${most} files. Split it into smaller files.`);
  }
  if (listed.reduce((sum, { size }) => sum + size, 0) > limits.unpackedMb * 2 ** 20) {
    const most = limits.unpackedMb.toLocaleString('en');
    throw new Refusal(`This file unpacks to over ${most} MB. Split it into smaller files.`);
  }
  if (listed.some(({ encrypted }) => encrypted)) {
    throw new Refusal('This file is protected by a password. Save a copy without one.');
  }
  const entries = await byName(listed.filter(({ name }) => !/\/$|^__MACOSX\//.test(name)));

  function entryAt(name: string): ZipEntry {
    const entry = entries.get(name);
    if (!entry) throw damagedFile(`${name} is missing`);
    return entry;
  }

  return {
    names: [...entries.keys()],
    has: (name) => entries.has(name),
    sizeOf: (name) => entryAt(name).size,

    async read(name) {
      const entry = entryAt(name);
      if (entry.size > LARGEST_ENTRY_MB * 2 ** 20) {
        throw new Refusal(`“${name}” in this file is over ${LARGEST_ENTRY_MB} MB.`);
      }
      return readEntry(source, entry).catch(explain);
    },

    async *chunks(name, checkpoint) {
      const entry = entryAt(name);
      let done = 0;
      try {
        for await (const chunk of entryChunks(source, entry)) {
          for (let at = 0; at < chunk.length; at += CHUNK_BYTES) {
            await checkpoint?.((done + at) / entry.size);
            yield chunk.subarray(at, at + CHUNK_BYTES);
          }
          done += chunk.length;
        }
      } catch (error) {
        explain(error);
      }
    },
  };
}
