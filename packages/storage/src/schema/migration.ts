// What a migration is made of.
import type { Transaction } from '../core/transaction';

/** Values that are worked out from records, and kept so that lists need not work them out. */
export type DerivedValues = 'questionSearch' | 'progress' | 'noteSearch' | 'dailyResults';

/**
 * A script of SQL, code, or a request to work derived values out afresh once every step has run. Code reads and
 * writes by SQL alone: `tx.insert` and `tx.update` follow today's declarations, which a later format changes.
 */
export type MigrationStep = string | ((tx: Transaction) => Promise<void>) | { rebuild: DerivedValues };

export type Migration = readonly MigrationStep[];
