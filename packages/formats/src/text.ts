// Bytes to text, and the size of file that is taken.
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';

import { LIMITS, Refusal } from '@aqb/domain';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

const SAMPLE_BYTES = 32_768;

export function decodeText(bytes: Uint8Array): string {
  // chardet takes English UTF-8 with few accents for Latin-1, so it is asked only about what is not UTF-8.
  const text = legacyHookDecode(bytes);
  return text.includes('\ufffd')
    ? legacyHookDecode(bytes, chardet.detect(bytes.subarray(0, SAMPLE_BYTES)) ?? undefined)
    : text;
}

export const withUnixLineEnds = (text: string): string => text.replace(/\r\n?/g, '\n');

export const extensionOf = (name: string): string => /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > LIMITS.fileBytes) {
    throw new Refusal(`This file is over ${LIMITS.fileBytes / 2 ** 20} MB. Split it into smaller files.`);
  }
}
