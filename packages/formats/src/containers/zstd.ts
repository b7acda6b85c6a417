// Unpacks one Zstandard frame (RFC 8878) a block at a time, so that the caller can pause, or stop at a limit.
import { Decompress } from 'fzstd';

import { damagedFile } from './zip';

const MAGIC = [0x28, 0xb5, 0x2f, 0xfd];
/** The decoder sets aside whatever window a frame asks for. Anki asks for 2 MB. */
const LARGEST_WINDOW = 64 * 2 ** 20;
const BLOCK_BYTES = 2 ** 17;
const MOST_BLOCKS = 100_000;
const REPEATED_BYTE = 1;
const HAS_CHECKSUM = 4;

export const isZstd = (bytes: Uint8Array): boolean => MAGIC.every((byte, at) => bytes[at] === byte);

const broken = () => damagedFile('its content cannot be unpacked');

export function* zstdBlocks(packed: Uint8Array): Generator<Uint8Array> {
  const numberAt = (at: number, width: number) =>
    packed.subarray(at, at + width).reduceRight((value, byte) => value * 256 + byte, 0);
  const flags = numberAt(4, 1);
  const isOneSegment = (flags >> 5) & 1;
  const sizeAt = 6 - isOneSegment + ((1 << (flags & 3)) >> 1);
  const sizeBytes = flags >> 6 ? 1 << (flags >> 6) : isOneSegment;
  const window = isOneSegment ? numberAt(sizeAt, sizeBytes) : 2 ** (10 + (numberAt(5, 1) >> 3));
  if (!isZstd(packed) || window > LARGEST_WINDOW) throw broken();

  const headerEnd = sizeAt + sizeBytes;
  const blockEnds: number[] = [];
  for (let at = headerEnd, isLast = false; !isLast; blockEnds.push(at)) {
    const header = numberAt(at, 3);
    isLast = (header & 1) === 1;
    at += 3 + (((header >> 1) & 3) === REPEATED_BYTE ? 1 : header >> 3);
    if (isLast && flags & HAS_CHECKSUM) at += 4;
    if (at > packed.length || blockEnds.length > MOST_BLOCKS) throw broken();
  }

  // The decoder shifts its whole window after each block, and a picture needs none larger than itself.
  const header = Uint8Array.from(packed.subarray(0, headerEnd));
  const needed = 2 ** Math.ceil(Math.log2(blockEnds.length * BLOCK_BYTES));
  if (!isOneSegment && needed < window) header[5] = (Math.log2(needed) - 10) << 3;

  const ready: Uint8Array[] = [];
  const decoder = new Decompress((block) => ready.push(block));
  for (const [index, end] of blockEnds.entries()) {
    try {
      if (index === 0) decoder.push(header);
      decoder.push(packed.subarray(blockEnds[index - 1] ?? headerEnd, end), index === blockEnds.length - 1);
    } catch {
      throw broken();
    }
    yield* ready.splice(0);
  }
}
