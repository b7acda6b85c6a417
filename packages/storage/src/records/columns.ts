// Converts between a record's values and what its columns hold.
import type { Field } from '@aqb/domain';

import type { SqlInput } from '../core/sql';

/** Damaged JSON travels as the text that it is. */
function parseDocument(text: string): unknown {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' && value !== null ? value : text;
  } catch {
    return text;
  }
}

export function fromColumn({ schema, json }: Field, value: unknown): unknown {
  if (schema.type === 'boolean') return value === 1;
  return json && typeof value === 'string' ? parseDocument(value) : value;
}

export const toColumn = (value: unknown): SqlInput =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlInput);
