// Bytes to text, and the size of file that is taken.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { LIMITS, Refusal } from '@aqb/domain';

import type { Checkpoint } from './found';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

const SLICE_BYTES = 262_144;

async function decodeInSlices(
  decoder: InstanceType<typeof TextDecoder>,
  bytes: Uint8Array,
  checkpoint?: Checkpoint,
) {
  let text = '';
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    text += decoder.decode(bytes.subarray(at, at + SLICE_BYTES), { stream: true });
    await checkpoint?.(0);
  }
  return text + decoder.decode();
}

/** The detector unpacks 23 MB of models on first use, so it is loaded only for unmarked text that is not UTF-8. */
export async function decodeText(bytes: Uint8Array, checkpoint?: Checkpoint): Promise<string> {
  const marked = getBOMEncoding(bytes);
  const text = await decodeInSlices(new TextDecoder(marked ?? 'utf-8'), bytes, checkpoint);
  // UTF-16 can pass for UTF-8 that is full of NULs.
  if (marked || !(text.includes('\ufffd') || text.includes('\0'))) return text;
  const { decoderFor } = await import('./encodings');
  return decodeInSlices(decoderFor(bytes), bytes, checkpoint);
}

export const withUnixLineEnds = (text: string): string => text.replace(/\r\n?/g, '\n');

export const extensionOf = (name: string): string => /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > LIMITS.fileBytes) {
    throw new Refusal(`This file is over ${LIMITS.fileBytes / 2 ** 20} MB. Split it into smaller files.`);
  }
}
