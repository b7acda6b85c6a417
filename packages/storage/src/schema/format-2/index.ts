// Database format 2, of release 1.2.
import type { Migration } from '../migration';
import { AI_CHANGES } from './ai';
import { IMPORT_CHANGES } from './imports';
import { KEEPING_CHANGES } from './keeping';
import { LIBRARY_CHANGES } from './library';
import { PLANNING_CHANGES } from './planning';
import { PRACTICE_CHANGES } from './practice';

export const FORMAT_2: Migration = [
  LIBRARY_CHANGES,
  ...IMPORT_CHANGES,
  ...PRACTICE_CHANGES,
  ...PLANNING_CHANGES,
  ...AI_CHANGES,
  ...KEEPING_CHANGES,
  // Text is folded for search by other rules than in format 1.
  { rebuild: 'questionSearch' },
  { rebuild: 'noteSearch' },
];
