// Converts between a record's values and what its columns hold.
import type { SqlInput } from '../core/sql';

const FLAGS = new Set(['deleted', 'purged', 'favorite', 'shuffled', 'sample', 'aiSample']);
const DOCUMENTS = new Set([
  'content',
  'sourceFilter',
  'questionIds',
  'answer',
  'firstGrade',
  'body',
  'element',
  'snapshot',
]);

/** Damaged JSON travels as the text that it is. */
function parseDocument(text: string): unknown {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' && value !== null ? value : text;
  } catch {
    return text;
  }
}

export function fromColumn(field: string, value: unknown): unknown {
  if (FLAGS.has(field)) return value === 1;
  return DOCUMENTS.has(field) && typeof value === 'string' ? parseDocument(value) : value;
}

export const toColumn = (value: unknown): SqlInput =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlInput);
