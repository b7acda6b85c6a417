// Runs one AI call for credits: debit, work, then settle or refund. A repeat of the request costs nothing.
import { setTimeout } from 'node:timers/promises';

import { Refusal, type AiReceipt } from '@aqb/domain';
import { eq } from 'drizzle-orm';

import { secondsFromNow } from '../../db/database';
import { charges } from '../../db/schema/credits';
import { ApiFailure } from '../../failure';
import { ModelFailure } from '../../providers/model/types';
import { readAccount } from '../accounts';
import type { Backend } from '../backend';
import { closeCharge, findCharge, openCharge, type Order } from '../charges';

const REPEAT_POLL_MS = 250;

interface Call<Result> extends Order {
  price: number;
  /** `earned` is less than the price when only a part was delivered. */
  work(): Promise<{ result: Result; earned?: number }>;
}

/** Logs what the operator should know, and returns what the learner is told. */
export function explainFailure({ log }: Backend, error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const known = error instanceof ModelFailure;
  log.error({ err: (known && error.cause) || error }, 'An AI call failed');
  return known ? error.message : 'Something went wrong on the server.';
}

async function workOffCharge<Result>(backend: Backend, call: Call<Result>, id: string) {
  const { db, model, settings, log } = backend;
  const charge = { id, userId: call.userId };
  const renewLease = () =>
    db
      .update(charges)
      .set({ leaseUntil: secondsFromNow(settings.TAKEOVER_SECONDS) })
      .where(eq(charges.id, id))
      .catch((error: unknown) => log.error(error));
  const heartbeat = setInterval(renewLease, (settings.TAKEOVER_SECONDS * 1000) / 4);
  try {
    const { result, earned = call.price } = await call.work();
    const reply = { ...result, sample: model.sample, creditsCharged: earned };
    // Another instance refunds a call whose lease has lapsed, and a refunded call delivers nothing.
    if (!(await db.transaction((tx) => closeCharge(tx, charge, earned, reply))))
      throw new ModelFailure('slow');
    return reply;
  } catch (error) {
    await db.transaction((tx) => closeCharge(tx, charge, 0));
    const message = `${explainFailure(backend, error)} Your ${call.price} credits were refunded.`;
    throw new ApiFailure(error instanceof Refusal ? 'refused' : 'ai_failed', message, {
      refunded: call.price,
    });
  } finally {
    clearInterval(heartbeat);
  }
}

async function replyTo<Result>(
  backend: Backend,
  call: Call<Result>,
): Promise<Result & Omit<AiReceipt, 'balance'>> {
  const { db, settings } = backend;
  const terms = { credits: call.price, leaseUntil: secondsFromNow(settings.TAKEOVER_SECONDS) };
  for (;;) {
    const id = await db.transaction((tx) => openCharge(tx, backend, call, terms));
    if (id) return workOffCharge(backend, call, id);
    let earlier = await findCharge(db, call);
    while (earlier?.status === 'open') {
      await setTimeout(REPEAT_POLL_MS);
      earlier = await findCharge(db, call);
    }
    if (earlier) return earlier.reply as Result & AiReceipt;
    // The first copy failed and was refunded, so this one takes its turn.
  }
}

export async function runPaidCall<Result>(backend: Backend, call: Call<Result>): Promise<Result & AiReceipt> {
  const reply = await replyTo(backend, call);
  return { ...reply, balance: (await readAccount(backend.db, call.userId)).balance };
}
