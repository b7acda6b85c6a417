// Runs one AI call for credits: debit, work, then settle or refund. A repeat of the request costs nothing.
import { setTimeout } from 'node:timers/promises';

import { Refusal, type AiReceipt } from '@aqb/domain';

import { secondsFromNow } from '../../db/database';
import { charges } from '../../db/schema/credits';
import { ApiFailure } from '../../failure';
import { ModelFailure } from '../../providers/model/failures';
import { readAccount } from '../accounts';
import type { Backend } from '../backend';
import { closeCharge, findCharge, openCharge, theOpenCharge, whileOpen, type Order } from '../charges';

const REPEAT_POLL_MS = 250;

/** `earned` is less than the price when only a part was delivered. */
export interface Delivery<Result> {
  result: Result;
  earned?: number;
}

export interface CallControl<Result> {
  /** Aborted when the learner cancels. */
  signal: AbortSignal;
  /** Stores what has been done so far. It becomes the reply if this instance dies. */
  keep(part: Delivery<Result>): Promise<void>;
}

interface Call<Result> extends Order {
  price: number;
  work(control: CallControl<Result>): Promise<Delivery<Result>>;
}

type Reply<Result> = Result & Omit<AiReceipt, 'balance'>;

/** Logs what the operator should know, and returns what the learner is told. */
export function explainFailure({ log }: Backend, action: Order['reason'], error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof ModelFailure) log.error({ action, cause: error.report }, 'The model failed');
  else log.error({ action, err: error }, 'An AI call failed');
  return error instanceof ModelFailure ? error.message : 'Something went wrong on the server.';
}

async function workOffCharge<Result>(
  backend: Backend,
  call: Call<Result>,
  id: string,
): Promise<Reply<Result>> {
  const { db, model, settings, log } = backend;
  const charge = { id, userId: call.userId };
  const replyOf = ({ result, earned = call.price }: Delivery<Result>): Reply<Result> => ({
    ...result,
    sample: model.sample,
    creditsCharged: earned,
  });
  const keep = async (part: Delivery<Result>) =>
    void (await db
      .update(charges)
      .set({ reply: replyOf(part) })
      .where(theOpenCharge(id)));
  const renewLease = () =>
    db
      .update(charges)
      .set({ leaseUntil: secondsFromNow(settings.TAKEOVER_SECONDS) })
      .where(theOpenCharge(id))
      .catch((error: unknown) => log.error(error));
  const heartbeat = setInterval(renewLease, (settings.TAKEOVER_SECONDS * 1000) / 4);

  let failure: unknown = new ModelFailure('slow', 'another instance took the call for abandoned');
  try {
    const reply = replyOf(await whileOpen(backend, id, (signal) => call.work({ signal, keep })));
    if (await db.transaction((tx) => closeCharge(tx, charge, reply.creditsCharged, reply))) return reply;
  } catch (error) {
    if (await db.transaction((tx) => closeCharge(tx, charge, 0))) failure = error;
  } finally {
    clearInterval(heartbeat);
  }
  // The charge may have ended elsewhere: cancelled, which this refuses, or settled for the part that was done.
  const existing = await findCharge(db, call);
  if (existing?.status === 'settled') return existing.reply as Reply<Result>;
  const message = `${explainFailure(backend, call.reason, failure)} Your ${call.price} credits were refunded.`;
  throw new ApiFailure(failure instanceof Refusal ? 'refused' : 'ai_failed', message, {
    refunded: call.price,
  });
}

async function replyTo<Result>(backend: Backend, call: Call<Result>): Promise<Reply<Result>> {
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
    if (earlier) return earlier.reply as Reply<Result>;
    // The first copy failed and was refunded, so this one takes its turn.
  }
}

export async function runPaidCall<Result>(backend: Backend, call: Call<Result>): Promise<Result & AiReceipt> {
  const reply = await replyTo(backend, call);
  return { ...reply, balance: (await readAccount(backend.db, call.userId)).balance };
}
