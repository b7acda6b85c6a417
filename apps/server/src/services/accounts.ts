// Reading an account, and taking its lock.
import type { Account } from '@aqb/domain';
import { and, eq, gt, or } from 'drizzle-orm';

import { NOW, type Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { subscriptions } from '../db/schema/credits';
import { ApiFailure } from '../failure';

const noSuchAccount = () => new ApiFailure('signed_out', 'This account no longer exists.');

export async function readAccount(db: Db, userId: string): Promise<Account> {
  const active = or(eq(subscriptions.renews, true), gt(subscriptions.paidUntil, NOW));
  const [row] = await db
    .select({ email: users.email, balance: users.balance, plan: subscriptions })
    .from(users)
    .leftJoin(subscriptions, and(eq(subscriptions.userId, users.id), active))
    .where(eq(users.id, userId));
  if (!row) throw noSuchAccount();
  const { email, balance, plan } = row;
  const proRenewsAt = plan?.renews ? plan.paidUntil.toISOString() : null;
  return { userId, email, balance, isPro: plan !== null, proRenewsAt };
}

/** Makes the account's other transactions wait for this one, on every instance. Take it before any write. */
export async function lockAccount(tx: Db, userId: string): Promise<typeof users.$inferSelect> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw noSuchAccount();
  return user;
}
