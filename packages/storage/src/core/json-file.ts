// JSON as UTF-8 bytes.
import { strFromU8, strToU8 } from 'fflate';

export const jsonBytes = (value: unknown): Uint8Array => strToU8(JSON.stringify(value, null, 2));

/** Undefined when the bytes are not JSON. */
export function parseJsonBytes(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}
