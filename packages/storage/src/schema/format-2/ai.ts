// Paid requests that wait for their reply.
import type { Migration } from '../migration';

export const AI_CHANGES: Migration = [];
