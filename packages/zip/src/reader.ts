// Reads single entries of a zip file, by way of its directory.
import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import type { ByteSource } from './bytes';
import { DEFLATED, FLAG, MAX_16, MAX_32, SIGNATURE, STORED, ZIP64_EXTRA, type ZipEntry } from './format';

/** The message completes "…is damaged: ". */
export class BrokenZip extends Error {}

const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const END_64_BYTES = 56;
const CENTRAL_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
/** Room for about half a million entries. */
const LARGEST_DIRECTORY = 64 * 1024 * 1024;
/** Deflate expands by 1,032 times at most, which bounds what one step can take. */
const INFLATE_STEP = 16 * 1024;
const READ_STEP = 1024 * 1024;

const CUT_SHORT = 'it is incomplete, perhaps because a download or copy was cut short';

function numberAt(bytes: Uint8Array, at: number, width: 2 | 4 | 8): number {
  if (at < 0 || at + width > bytes.length) throw new BrokenZip(CUT_SHORT);
  return bytes.subarray(at, at + width).reduceRight((value, byte) => value * 256 + byte, 0);
}

async function readExactly(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.size) throw new BrokenZip(CUT_SHORT);
  return source.read(offset, length);
}

export const startsLikeZip = async (source: ByteSource): Promise<boolean> =>
  strFromU8(await source.read(0, 2), true) === 'PK';

async function readDirectoryBytes(source: ByteSource): Promise<Uint8Array> {
  const tailLength = Math.min(source.size, LOCATOR_BYTES + END_BYTES + MAX_16);
  const tail = await source.read(source.size - tailLength, tailLength);
  let end = tail.length - END_BYTES;
  while (numberAt(tail, end, 4) !== SIGNATURE.end) end--;

  let [length, start] = [numberAt(tail, end + 12, 4), numberAt(tail, end + 16, 4)];
  const locator = end - LOCATOR_BYTES;
  if (locator >= 0 && numberAt(tail, locator, 4) === SIGNATURE.end64Locator) {
    const end64 = await readExactly(source, numberAt(tail, locator + 8, 8), END_64_BYTES);
    [length, start] = [numberAt(end64, 40, 8), numberAt(end64, 48, 8)];
  }
  if (length > LARGEST_DIRECTORY) throw new BrokenZip('it lists more files than can be read');
  return readExactly(source, start, length);
}

/** The ZIP64 extra field holds, in this order, those of the three numbers that did not fit. */
function widen(entry: ZipEntry, extras: Uint8Array): ZipEntry {
  let at = 0;
  for (const field of ['size', 'packedSize', 'offset'] as const) {
    if (entry[field] !== MAX_32) continue;
    if (at === 0) {
      while (numberAt(extras, at, 2) !== ZIP64_EXTRA) at += 4 + numberAt(extras, at + 2, 2);
      at += 4;
    }
    entry[field] = numberAt(extras, at, 8);
    at += 8;
  }
  return entry;
}

export async function readZipDirectory(source: ByteSource): Promise<Map<string, ZipEntry>> {
  const bytes = await readDirectoryBytes(source);
  const entries = new Map<string, ZipEntry>();
  for (let at = 0; at < bytes.length;) {
    const field = (offset: number, width: 2 | 4) => numberAt(bytes, at + offset, width);
    if (field(0, 4) !== SIGNATURE.centralHeader) throw new BrokenZip('its list of files cannot be read');
    const nameEnd = at + CENTRAL_HEADER_BYTES + field(28, 2);
    const extrasEnd = nameEnd + field(30, 2);
    const name = bytes.subarray(at + CENTRAL_HEADER_BYTES, nameEnd);
    const ascii = name.every((byte) => byte < 0x80);
    const utf8 = !ascii && (field(8, 2) & FLAG.utf8Name) !== 0;
    const entry = {
      // Some Windows tools write backslashes.
      name: strFromU8(name, !utf8).replaceAll('\\', '/'),
      undeclaredName: ascii || utf8 ? undefined : name,
      encrypted: (field(8, 2) & FLAG.encrypted) !== 0,
      method: field(10, 2),
      crc: field(16, 4),
      packedSize: field(20, 4),
      size: field(24, 4),
      offset: field(42, 4),
    };
    entries.set(entry.name, widen(entry, bytes.subarray(nameEnd, extrasEnd)));
    at = extrasEnd + field(32, 2);
  }
  return entries;
}

/** An entry's content in pieces, which never add up to more than its stated size. It has no checksum. */
export async function* entryChunks(source: ByteSource, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const broken = () => new BrokenZip(`${entry.name} cannot be unpacked`);
  if (entry.method !== STORED && entry.method !== DEFLATED) throw broken();
  const header = await readExactly(source, entry.offset, LOCAL_HEADER_BYTES);
  const start = entry.offset + LOCAL_HEADER_BYTES + numberAt(header, 26, 2) + numberAt(header, 28, 2);

  const ready: Uint8Array[] = [];
  const inflater = entry.method === DEFLATED ? new Inflate((chunk) => ready.push(chunk)) : undefined;
  const step = inflater ? INFLATE_STEP : READ_STEP;
  let size = 0;
  for (let read = 0; read < entry.packedSize; read += READ_STEP) {
    const packed = await readExactly(source, start + read, Math.min(READ_STEP, entry.packedSize - read));
    for (let at = 0; at < packed.length; at += step) {
      try {
        if (inflater) inflater.push(packed.subarray(at, at + step), read + at + step >= entry.packedSize);
        else ready.push(packed);
      } catch {
        throw broken();
      }
      for (const chunk of ready.splice(0)) {
        size += chunk.length;
        if (size > entry.size) throw broken();
        yield chunk;
      }
    }
  }
  if (size < entry.size) throw broken();
}

/** Without a checksum, for a caller that has a better one. It checks the entry's sizes first. */
export async function unpackEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  for await (const chunk of entryChunks(source, entry)) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return bytes;
}

export async function readEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = await unpackEntry(source, entry);
  if (CRC32.buf(bytes) >>> 0 !== entry.crc) throw new BrokenZip(`${entry.name} fails its checksum`);
  return bytes;
}
