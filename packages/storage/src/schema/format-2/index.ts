// Database format 2, of release 1.2.
import type { Migration } from '../migration';
import { IMPORT_CHANGES } from './imports';
import { LIBRARY_CHANGES } from './library';

export const FORMAT_2: Migration = [
  LIBRARY_CHANGES,
  ...IMPORT_CHANGES,
  // Text is folded for search by other rules than in format 1.
  { rebuild: 'questionSearch' },
  { rebuild: 'noteSearch' },
];
