// Every format that the database has had.
import { FORMAT_1 } from './format-1';
import { FORMAT_2 } from './format-2';
import type { Migration } from './migration';

/** The one at index n makes format n + 1. A released migration never changes: add another. */
export const MIGRATIONS: readonly Migration[] = [FORMAT_1, FORMAT_2];
