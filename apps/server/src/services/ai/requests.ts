// A paid request after it was sent: fetching a reply that was lost on the way, and cancelling.
import type { RequestState } from '@aqb/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { charges } from '../../db/schema/credits';
import { lockAccount, readAccount } from '../accounts';
import type { Backend } from '../backend';
import { closeCharge, standingCharge } from '../charges';
import { failJob } from './import-jobs';

export async function readRequest(db: Db, userId: string, requestId: string): Promise<RequestState> {
  const charge = await standingCharge(db, userId, requestId);
  if (!charge) return { status: 'unknown' };
  if (charge.status !== 'settled') return { status: charge.status === 'open' ? 'working' : 'cancelled' };
  const reply = charge.reply as RequestState['reply'] | null;
  const { balance } = await readAccount(db, userId);
  return { status: 'answered', reply: reply ? { ...reply, balance } : undefined };
}

/** Afterwards the request is either answered or will never cost anything, even if it has yet to arrive. */
export async function cancelRequest(
  backend: Backend,
  userId: string,
  requestId: string,
): Promise<RequestState> {
  await backend.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const charge = await standingCharge(tx, userId, requestId);
    if (!charge) {
      await tx
        .insert(charges)
        .values({ userId, requestId, fingerprint: '', credits: 0, status: 'cancelled' });
    } else if (charge.status === 'open') {
      await failJob(backend, tx, { userId, id: requestId }, 'The import was cancelled.');
      await closeCharge(tx, charge, 0);
      await tx.update(charges).set({ status: 'cancelled' }).where(eq(charges.id, charge.id));
    }
  });
  return readRequest(backend.db, userId, requestId);
}
