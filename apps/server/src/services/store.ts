// Sandbox purchases: they cost no money, and grant what a store's would.
import { PRODUCTS, type PurchaseRequest } from '@aqb/domain';
import { and, eq, lte } from 'drizzle-orm';

import type { Db } from '../db/database';
import { purchases, subscriptions } from '../db/schema/credits';
import { ApiFailure } from '../failure';
import { lockAccount } from './accounts';
import type { Backend } from './backend';
import { postEntry } from './ledger';

/** Counted from the start, so that a plan bought on the 31st returns to the 31st after a short month. */
export function monthsAfter(start: Date, months: number): Date {
  const date = new Date(start);
  date.setUTCMonth(date.getUTCMonth() + months);
  if (date.getUTCDate() !== start.getUTCDate()) date.setUTCDate(0);
  return date;
}

async function grantPeriod(tx: Db, userId: string, startedAt: Date, periods: number): Promise<void> {
  const plan = { startedAt, periods, paidUntil: monthsAfter(startedAt, periods), renews: true };
  await tx
    .insert(subscriptions)
    .values({ userId, ...plan })
    .onConflictDoUpdate({ target: subscriptions.userId, set: plan });
  const refId = `${startedAt.toISOString()}/${periods}`;
  await postEntry(tx, { userId, delta: PRODUCTS.premium_monthly.credits, reason: 'subscription', refId });
}

async function subscribe(tx: Db, userId: string): Promise<void> {
  const [plan] = await tx.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  if (plan?.renews) throw new ApiFailure('conflict', 'You already have Premium.');
  if (plan && plan.paidUntil > new Date()) {
    // This month's credits have been granted, so a cancelled plan only resumes.
    await tx.update(subscriptions).set({ renews: true }).where(eq(subscriptions.userId, userId));
  } else {
    await grantPeriod(tx, userId, new Date(), 1);
  }
}

export async function purchase(
  { db, settings }: Backend,
  userId: string,
  order: PurchaseRequest,
): Promise<void> {
  if (!settings.SANDBOX_PURCHASES) {
    throw new ApiFailure(
      'forbidden',
      'Purchases are turned off on this server. Ask its operator for credits.',
    );
  }
  await db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const [earlier] = await tx
      .select()
      .from(purchases)
      .where(and(eq(purchases.userId, userId), eq(purchases.requestId, order.requestId)));
    if (earlier?.productId === order.productId) return;
    if (earlier) throw new ApiFailure('conflict', 'This request id was used for another product.');
    await tx.insert(purchases).values({ userId, ...order });
    const { kind, credits } = PRODUCTS[order.productId];
    if (kind === 'subscription') await subscribe(tx, userId);
    else await postEntry(tx, { userId, delta: credits, reason: 'pack', refId: order.requestId });
  });
}

/** The plan runs to the end of its month, and its credits stay. */
export const cancelSubscription = (db: Db, userId: string): Promise<void> =>
  db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    await tx.update(subscriptions).set({ renews: false }).where(eq(subscriptions.userId, userId));
  });

const isDue = (now: Date) => and(eq(subscriptions.renews, true), lte(subscriptions.paidUntil, now));

/** Grants each month that has begun. Where sandbox purchases have been turned off, the plan lapses instead. */
export const renewSubscription = ({ db, settings }: Backend, userId: string): Promise<void> =>
  db.transaction(async (tx) => {
    const now = new Date();
    const duePlan = and(eq(subscriptions.userId, userId), isDue(now));
    await lockAccount(tx, userId);
    if (!settings.SANDBOX_PURCHASES) await tx.update(subscriptions).set({ renews: false }).where(duePlan);
    const [plan] = await tx.select().from(subscriptions).where(duePlan);
    if (!plan) return;
    for (let granted = plan.periods; monthsAfter(plan.startedAt, granted) <= now; granted++) {
      await grantPeriod(tx, userId, plan.startedAt, granted + 1);
    }
  });

export async function renewDueSubscriptions(backend: Backend): Promise<void> {
  const due = await backend.db.select().from(subscriptions).where(isDue(new Date()));
  for (const { userId } of due) await renewSubscription(backend, userId);
}
