// Taking credits before AI work, and keeping or returning them afterwards, exactly once.
import { randomUUID } from 'node:crypto';

import type { AiReceipt, LedgerReason } from '@aqb/domain';
import { and, eq, isNotNull, lt, ne, type SQL } from 'drizzle-orm';

import { NOW, type Db } from '../db/database';
import { charges } from '../db/schema/credits';
import { ApiFailure } from '../failure';
import { lockAccount } from './accounts';
import type { Backend } from './backend';
import { postEntry } from './ledger';
import { sha256 } from './secrets';

export type Charge = typeof charges.$inferSelect;

export interface Order {
  userId: string;
  reason: Extract<LedgerReason, 'import' | 'edit' | 'grade' | 'tutor'>;
  request: { requestId: string };
}

const fingerprintOf = ({ reason, request }: Order) => sha256(reason + JSON.stringify(request));

export function refuseReusedId(earlier: Charge, order: Order): void {
  if (earlier.status === 'cancelled') throw new ApiFailure('conflict', 'This request was cancelled.');
  if (earlier.fingerprint === fingerprintOf(order)) return;
  throw new ApiFailure('conflict', 'This request id was already used for a different request.');
}

/** A request has at most one charge that was not refunded for a failure. */
export async function standingCharge(db: Db, userId: string, requestId: string): Promise<Charge | undefined> {
  const [charge] = await db
    .select()
    .from(charges)
    .where(and(eq(charges.userId, userId), eq(charges.requestId, requestId), ne(charges.status, 'refunded')));
  return charge;
}

/** The charge that an earlier copy of the request made, unless it was refunded. */
export async function findCharge(db: Db, order: Order): Promise<Charge | undefined> {
  const earlier = await standingCharge(db, order.userId, order.request.requestId);
  if (earlier) refuseReusedId(earlier, order);
  return earlier;
}

export const theOpenCharge = (id: string) => and(eq(charges.id, id), eq(charges.status, 'open'));

/**
 * Debits the account, and returns the new charge's id. Returns undefined, and debits nothing, when another copy
 * of the request got there first. Call it in a transaction.
 */
export async function openCharge(
  tx: Db,
  { model }: Pick<Backend, 'model'>,
  order: Order,
  terms: { credits: number; leaseUntil: SQL | null },
): Promise<string | undefined> {
  const { userId, reason, request } = order;
  const { balance } = await lockAccount(tx, userId);
  if (await findCharge(tx, order)) return undefined;
  if (balance < terms.credits || model.refusesPayment) {
    const message = `This needs ${terms.credits} credits, and you have ${balance}.`;
    throw new ApiFailure('low_balance', message, { needed: terms.credits, balance });
  }
  const id = randomUUID();
  await tx
    .insert(charges)
    .values({ id, userId, requestId: request.requestId, fingerprint: fingerprintOf(order), ...terms });
  await postEntry(tx, { userId, delta: -terms.credits, reason, refId: id });
  return id;
}

/**
 * Keeps up to `earned` credits and refunds the rest. Returns false, and changes nothing, when the charge has
 * already ended. Call it in a transaction.
 */
export async function closeCharge(
  tx: Db,
  { id, userId }: Pick<Charge, 'id' | 'userId'>,
  earned: number,
  reply: unknown = null,
): Promise<boolean> {
  await lockAccount(tx, userId);
  const [charge] = await tx.select().from(charges).where(theOpenCharge(id));
  if (!charge) return false;
  const credits = Math.min(earned, charge.credits);
  await tx
    .update(charges)
    .set({ status: credits > 0 || reply ? 'settled' : 'refunded', credits, reply })
    .where(eq(charges.id, id));
  if (credits < charge.credits) {
    await postEntry(tx, { userId, delta: charge.credits - credits, reason: 'refund', refId: id });
  }
  return true;
}

/**
 * Ends calls whose instance has died: those whose lease has lapsed or, for the only instance as it starts, all. The part
 * that one had finished becomes its reply, and the rest is refunded.
 */
export async function refundAbandonedCalls(db: Db, which: 'lapsed' | 'all'): Promise<void> {
  const abandoned = which === 'all' ? isNotNull(charges.leaseUntil) : lt(charges.leaseUntil, NOW);
  const open = await db
    .select()
    .from(charges)
    .where(and(eq(charges.status, 'open'), abandoned));
  for (const charge of open) {
    const part = charge.reply as AiReceipt | null;
    await db.transaction((tx) => closeCharge(tx, charge, part?.creditsCharged ?? 0, part));
  }
}

const WATCH_MS = 1_000;

/** Runs `work` with a signal that is aborted once the charge has ended, on whichever instance that happens. */
export async function whileOpen<Result>(
  { db, log }: Backend,
  id: string,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const ended = new AbortController();
  const check = async () => (await db.$count(charges, theOpenCharge(id))) === 0 && ended.abort();
  const watch = setInterval(() => check().catch((error: unknown) => log.error(error)), WATCH_MS);
  return work(ended.signal).finally(() => clearInterval(watch));
}
