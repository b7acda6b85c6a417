// What the operator can do from the command line.
import { randomUUID } from 'node:crypto';

import { Refusal } from '@aqb/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { readAccount } from './accounts';
import { emailSchema, setPassword } from './auth/credentials';
import { listFeedback } from './feedback';
import { postEntry } from './ledger';
import { randomToken } from './secrets';

const BAD_AMOUNT = 'Give a whole number of credits, from 1 to 1000000.';
const creditsSchema = z.coerce.number(BAD_AMOUNT).int(BAD_AMOUNT).min(1, BAD_AMOUNT).max(1e6, BAD_AMOUNT);

export const operatorTaskSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('feedback') }),
  z.object({ name: z.literal('grant'), email: emailSchema, credits: creditsSchema }),
  z.object({ name: z.literal('reset-password'), email: emailSchema }),
]);
export type OperatorTask = z.infer<typeof operatorTaskSchema>;

async function userIdOf(db: Db, email: string): Promise<string> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user) throw new Refusal(`No account has the email ${email}.`);
  return user.id;
}

/** A learner's text must not carry commands to the operator's terminal. */
const printable = (text: string) => text.replace(/\p{Cc}/gu, ' ');

async function feedbackReport(db: Db): Promise<string> {
  const blocks = (await listFeedback(db)).map(({ createdAt, email, appVersion, message }) =>
    [`${createdAt.toISOString()}  ${email}  ${appVersion}`, ...message.split('\n')]
      .map(printable)
      .join('\n    '),
  );
  return blocks.join('\n\n') || 'No feedback yet.';
}

async function grantCredits(db: Db, email: string, delta: number): Promise<string> {
  const userId = await userIdOf(db, email);
  await db.transaction((tx) => postEntry(tx, { userId, delta, reason: 'grant', refId: randomUUID() }));
  return `${email} now has ${(await readAccount(db, userId)).balance} credits.`;
}

/** The password is made here, so that it never stands in a shell's history. */
async function resetPassword(db: Db, email: string): Promise<string> {
  const userId = await userIdOf(db, email);
  const password = randomToken(12);
  await setPassword(db, userId, password);
  return `${email} is signed out everywhere. The new password is: ${password}`;
}

/** Returns what to print. */
export function runOperatorTask(db: Db, task: OperatorTask): Promise<string> {
  switch (task.name) {
    case 'feedback':
      return feedbackReport(db);
    case 'grant':
      return grantCredits(db, task.email, task.credits);
    case 'reset-password':
      return resetPassword(db, task.email);
  }
}
