// Bytes to text, and the size of file that is taken.
import { LIMITS, Refusal } from '@aqb/domain';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

/** The detector's models are large, so they are loaded on first use. */
export const decodeText = async (bytes: Uint8Array): Promise<string> =>
  (await import('./encodings')).decode(bytes);

export const withUnixLineEnds = (text: string): string => text.replace(/\r\n?/g, '\n');

export const extensionOf = (name: string): string => /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > LIMITS.fileBytes) {
    throw new Refusal(`This file is over ${LIMITS.fileBytes / 2 ** 20} MB. Split it into smaller files.`);
  }
}
