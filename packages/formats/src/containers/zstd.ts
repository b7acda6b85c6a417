// Unpacks one Zstandard frame (RFC 8878) a block at a time, so that the caller can pause, or stop at a limit.
import { Decompress } from 'fzstd';

import { damagedFile } from './zip';

const MAGIC = [0x28, 0xb5, 0x2f, 0xfd];
/** The decoder sets aside whatever window a frame asks for. Anki asks for 2 MB. */
const LARGEST_WINDOW = 64 * 2 ** 20;
const REPEATED_BYTE = 1;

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

  const ready: Uint8Array[] = [];
  const decoder = new Decompress((block) => ready.push(block));
  for (let from = 0, at = sizeAt + sizeBytes, isLast = false; !isLast; from = at) {
    const header = numberAt(at, 3);
    isLast = (header & 1) === 1;
    at += 3 + (((header >> 1) & 3) === REPEATED_BYTE ? 1 : header >> 3);
    if (at > packed.length) throw broken();
    try {
      decoder.push(packed.subarray(from, at), isLast);
    } catch {
      throw broken();
    }
    yield* ready.splice(0);
  }
}
