// Unpacks the XML parts of an Office file a slice at a time, within a size limit.
import { Unzip, UnzipInflate } from 'fflate';

import { Refusal } from '@aqb/domain';

import type { Checkpoint } from './found';

const SLICE_BYTES = 65_536;
const MAX_UNPACKED_MB = 200;

export const isZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;

/** Each wanted part's content, in pieces. */
export async function unzipParts(
  bytes: Uint8Array,
  wanted: RegExp,
  checkpoint?: Checkpoint,
): Promise<Map<string, Uint8Array[]>> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  let damaged = false;
  const archive = new Unzip((part) => {
    if (!wanted.test(part.name)) return;
    const pieces: Uint8Array[] = [];
    parts.set(part.name, pieces);
    part.ondata = (error, piece) => {
      if (error) damaged = true;
      else {
        pieces.push(piece);
        unpacked += piece.length;
      }
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    try {
      archive.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
    } catch {
      damaged = true;
    }
    if (damaged) throw new Refusal('This file is damaged or incomplete. Save it again and retry.');
    if (unpacked > MAX_UNPACKED_MB * 2 ** 20) {
      throw new Refusal(`This file unpacks to over ${MAX_UNPACKED_MB} MB. Split it into smaller files.`);
    }
    await checkpoint?.(at / bytes.length);
  }
  return parts;
}

export function joinBytes(pieces: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}
