// Creating an account, and checking and changing its password.
import { type PasswordChange, passwordSchema } from '@aqb/domain';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import { z } from 'zod';

import { NOW, secondsFromNow, type Db } from '../../db/database';
import { sessions, signInAttempts, signInCodes, users } from '../../db/schema/accounts';
import { ApiFailure } from '../../failure';
import { readAccount } from '../accounts';
import { hashPassword, passwordMatches, sha256 } from '../secrets';

const MAX_ATTEMPTS = 10;
const ATTEMPT_WINDOW_MINUTES = 15;

const BAD_EMAIL = 'Enter an email address, such as name@example.com.';
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+$/u, BAD_EMAIL);

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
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

/** The id of the account that they open, if any. */
async function checkCredentials(db: Db, { email, password }: Credentials): Promise<string | undefined> {
  await countAttempt(db, email);
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!(await passwordMatches(password, user?.passwordHash))) return undefined;
  await db.delete(signInAttempts).where(eq(signInAttempts.email, email));
  return user?.id;
}

/** Returns the account's id. */
export async function signIn(db: Db, credentials: Credentials): Promise<string> {
  const userId = await checkCredentials(db, credentials);
  if (!userId) throw new ApiFailure('signed_out', 'The email or the password is wrong.');
  return userId;
}

/** Ends every session but that of `keptToken`, and every sign-in that is under way. */
export async function setPassword(db: Db, userId: string, password: string, keptToken = ''): Promise<void> {
  const passwordHash = await hashPassword(password);
  const { email } = await readAccount(db, userId);
  await db.transaction(async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await tx.delete(signInCodes).where(eq(signInCodes.userId, userId));
    await tx
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, sha256(keptToken))));
    await tx.delete(signInAttempts).where(eq(signInAttempts.email, email));
  });
}

export async function changePassword(
  db: Db,
  { userId, token }: { userId: string; token: string },
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { email } = await readAccount(db, userId);
  // Not `signed_out`, which would make the app forget its session.
  if (!(await checkCredentials(db, { email, password: currentPassword })))
    throw new ApiFailure('forbidden', 'That is not your current password.');
  await setPassword(db, userId, newPassword, token);
}
