// Study plans, and the memory that is worked out from attempts.
import type { Migration } from '../migration';

export const PLANNING_CHANGES: Migration = [];
