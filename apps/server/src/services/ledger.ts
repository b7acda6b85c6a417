// The only code that changes a balance.
import type { LedgerEntry, LedgerPage, LedgerQuery } from '@aqb/domain';
import { and, desc, eq, lt, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { ledger } from '../db/schema/credits';

/** Call it in a transaction. The database refuses an overdraft, and a second entry for one reason and `refId`. */
export async function postEntry(tx: Db, entry: Omit<LedgerEntry, 'id' | 'createdAt'>): Promise<void> {
  await tx
    .update(users)
    .set({ balance: sql`${users.balance} + ${entry.delta}` })
    .where(eq(users.id, entry.userId));
  await tx.insert(ledger).values(entry);
}

export async function readLedger(
  db: Db,
  userId: string,
  { before, limit }: LedgerQuery,
): Promise<LedgerPage> {
  const rows = await db
    .select()
    .from(ledger)
    .where(and(eq(ledger.userId, userId), before === undefined ? undefined : lt(ledger.id, before)))
    .orderBy(desc(ledger.id))
    .limit(limit + 1);
  const entries = rows.slice(0, limit).map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { entries, next: rows.length > limit ? (entries.at(-1)?.id ?? null) : null };
}
