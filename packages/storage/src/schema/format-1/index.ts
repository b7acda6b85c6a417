// Database format 1, of releases 1.0 and 1.1.
import type { Migration } from '../migration';
import { BOOKKEEPING_TABLES } from './bookkeeping';
import { IMPORT_TABLES } from './imports';
import { LIBRARY_TABLES } from './library';
import { NOTE_TABLES } from './notes';
import { PRACTICE_TABLES } from './practice';
import { SYNC_TABLES } from './sync';

export const FORMAT_1: Migration = [
  LIBRARY_TABLES,
  PRACTICE_TABLES,
  NOTE_TABLES,
  IMPORT_TABLES,
  BOOKKEEPING_TABLES,
  SYNC_TABLES,
];
