// The thread with the AI tutor that is saved on an attempt.
import type { TutorTurn } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

export interface TutorMessage extends TutorTurn {
  id: number;
  /** The reply came from the stand-in model. */
  sample: 0 | 1;
}

export const listTutorMessages = (db: Reader, attemptId: number): Promise<TutorMessage[]> =>
  db.all(
    sql`SELECT id, role, text, sample FROM tutorMessages WHERE attemptId = ${attemptId} AND deleted = 0 ORDER BY createdAt, uuid`,
  );

/** A message is saved only with its reply, so a thread never ends on an unanswered one. */
export async function addTutorExchange(
  tx: Transaction,
  attemptId: number,
  message: string,
  reply: { text: string; sample: boolean },
): Promise<void> {
  const latest = await tx.count(sql`SELECT max(createdAt) FROM tutorMessages WHERE attemptId = ${attemptId}`);
  const createdAt = Math.max(tx.now, latest + 1);
  await tx.insert('tutorMessages', [
    { attemptId, createdAt, role: 'user', text: message, sample: false },
    { attemptId, createdAt: createdAt + 1, role: 'tutor', text: reply.text, sample: reply.sample },
  ]);
}
