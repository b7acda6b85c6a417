// Reading an account, taking its lock, and deleting it.
import type { Account } from '@aqb/domain';
import { and, eq, gt, or } from 'drizzle-orm';

import { NOW, type Db } from '../db/database';
import { signInAttempts, users } from '../db/schema/accounts';
import { subscriptions } from '../db/schema/credits';
import { ApiFailure } from '../failure';
import type { Backend } from './backend';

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

/** Every table that names the account follows its row. */
export async function deleteAccount({ db, files }: Backend, userId: string): Promise<void> {
  const removeFiles = await db.transaction(async (tx) => {
    const { email } = await lockAccount(tx, userId);
    await tx.delete(signInAttempts).where(eq(signInAttempts.email, email));
    await tx.delete(users).where(eq(users.id, userId));
    return files.setAside(userId);
  });
  await removeFiles();
}
