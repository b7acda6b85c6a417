// Accounts, and what signs a learner in to one. Codes and tokens are stored only as hashes.
import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const moment = () => timestamp({ withTimezone: true });
export const createdAt = () => moment().notNull().defaultNow();

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    /** The sum of the account's ledger entries. */
    balance: bigint({ mode: 'number' }).notNull().default(0),
    /** The sum of the sizes of the account's uploads. */
    storedBytes: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: createdAt(),
  },
  () => [check('no_overdraft', sql`balance >= 0`)],
);

/** The column that ties a row to its account. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  userId: owner(),
  codeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  expiresAt: moment().notNull(),
});

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: owner(), expiresAt: moment().notNull() },
  (table) => [index().on(table.userId)],
);

export const signInAttempts = pgTable('sign_in_attempts', {
  email: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: moment().notNull(),
});
