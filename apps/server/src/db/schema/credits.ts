// The ledger, the charges for AI work, and purchases.
import type { LedgerReason, ProductId } from '@aqb/domain';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { createdAt, moment, owner } from './accounts';

/** Rows are only ever added. */
export const ledger = pgTable(
  'ledger',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    userId: owner(),
    delta: integer().notNull(),
    reason: text().$type<LedgerReason>().notNull(),
    refId: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.userId, table.id),
    unique('ledger_once').on(table.userId, table.reason, table.refId),
  ],
);

/**
 * A charge opens with its debit, before the work. It ends once: settled, or refunded in full. A cancelled one is
 * refunded too, and stays to stop a copy of its request that is still on the way.
 */
export const charges = pgTable(
  'charges',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    requestId: uuid().notNull(),
    /** A hash of the request, which tells a repeat from a reused id. */
    fingerprint: text().notNull(),
    /** What was debited, less what has been refunded. */
    credits: integer().notNull(),
    status: text({ enum: ['open', 'settled', 'refunded', 'cancelled'] })
      .notNull()
      .default('open'),
    /** Kept for repeats. While the charge is open, the part done so far. Not jsonb, which refuses some characters that JSON allows. */
    reply: json(),
    /** Renewed while an instance works on the call. Null for an import, which the job queue watches. */
    leaseUntil: moment(),
    createdAt: createdAt(),
  },
  (table) => [
    uniqueIndex('charges_once')
      .on(table.userId, table.requestId)
      .where(sql`status <> 'refunded'`),
    index('charges_open')
      .on(table.leaseUntil)
      .where(sql`status = 'open'`),
  ],
);

export const purchases = pgTable(
  'purchases',
  {
    userId: owner(),
    requestId: uuid().notNull(),
    productId: text().$type<ProductId>().notNull(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.requestId] })],
);

export const subscriptions = pgTable('subscriptions', {
  userId: owner().primaryKey(),
  startedAt: moment().notNull(),
  /** How many months have been granted since the start. */
  periods: integer().notNull(),
  paidUntil: moment().notNull(),
  renews: boolean().notNull(),
});
