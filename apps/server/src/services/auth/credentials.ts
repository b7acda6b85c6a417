// Creating an account and checking a password.
import { and, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';

import { NOW, secondsFromNow, type Db } from '../../db/database';
import { signInAttempts, users } from '../../db/schema/accounts';
import { ApiFailure } from '../../failure';
import { hashPassword, passwordMatches } from '../secrets';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 500;
const MAX_ATTEMPTS = 10;
const ATTEMPT_WINDOW_MINUTES = 15;

const BAD_EMAIL = 'Enter an email address, such as name@example.com.';
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+$/u, BAD_EMAIL);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `A password has at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`),
});
type Credentials = z.infer<typeof credentialsSchema>;

/** Returns the new account's id. */
export async function signUp(db: Db, { email, password }: Credentials): Promise<string> {
  const passwordHash = await hashPassword(password);
  const [user] = await db.insert(users).values({ email, passwordHash }).onConflictDoNothing().returning();
  if (!user) throw new ApiFailure('conflict', 'This email already has an account. Sign in instead.');
  return user.id;
}

/** Counted in the database and before the check, so that neither more instances nor more speed gain guesses. */
async function countAttempt(db: Db, email: string): Promise<void> {
  await db
    .delete(signInAttempts)
    .where(and(eq(signInAttempts.email, email), lt(signInAttempts.expiresAt, NOW)));
  const [allowed] = await db
    .insert(signInAttempts)
    .values({ email, count: 1, expiresAt: secondsFromNow(ATTEMPT_WINDOW_MINUTES * 60) })
    .onConflictDoUpdate({
      target: signInAttempts.email,
      set: { count: sql`${signInAttempts.count} + 1` },
      setWhere: lt(signInAttempts.count, MAX_ATTEMPTS),
    })
    .returning();
  if (!allowed) {
    throw new ApiFailure(
      'rate_limited',
      `Too many attempts. Try again in ${ATTEMPT_WINDOW_MINUTES} minutes.`,
    );
  }
}

/** Returns the account's id. */
export async function signIn(db: Db, { email, password }: Credentials): Promise<string> {
  await countAttempt(db, email);
  const [user] = await db.select().from(users).where(eq(users.email, email));
  const matches = await passwordMatches(password, user?.passwordHash);
  if (!user || !matches) throw new ApiFailure('signed_out', 'The email or the password is wrong.');
  await db.delete(signInAttempts).where(eq(signInAttempts.email, email));
  return user.id;
}
