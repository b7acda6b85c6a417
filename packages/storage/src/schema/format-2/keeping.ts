// Restores, Trash and sync.
import type { Migration } from '../migration';

export const KEEPING_CHANGES: Migration = [];
