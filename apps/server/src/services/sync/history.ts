// Cursors: points in the line of an account's committed pushes.
import { OUTDATED_MESSAGES } from '@aqb/domain';
import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../../db/database';
import { syncPushes } from '../../db/schema/sync';
import { ApiFailure } from '../../failure';

export type Push = typeof syncPushes.$inferSelect;

export const cursorAt = (push: Push, seq = push.lastSeq): string => `${push.id}.${seq}`;

/** Before its first push, an account's history is named after the account. */
const origin = (userId: string): Push => ({ userId, id: userId, afterSeq: 0, lastSeq: 0, format: 1 });

export async function findPush(db: Db, userId: string, id: string): Promise<Push | undefined> {
  const [push] = await db
    .select()
    .from(syncPushes)
    .where(and(eq(syncPushes.userId, userId), eq(syncPushes.id, id)));
  return push;
}

export async function latestPush(db: Db, userId: string): Promise<Push> {
  const [push] = await db
    .select()
    .from(syncPushes)
    .where(eq(syncPushes.userId, userId))
    .orderBy(desc(syncPushes.lastSeq))
    .limit(1);
  return push ?? origin(userId);
}

/** A device that knows only an older format would drop, and later erase, what it does not know. */
export function requireFormatOf(latest: Push, format: number): void {
  if (format < latest.format) throw new ApiFailure('conflict', OUTDATED_MESSAGES.app);
}

const cursorParts = z.tuple([z.guid(), z.coerce.number<string>().int().nonnegative()]);

/** Undefined for a cursor from another account, another server or a history that was lost. */
export async function seqOfCursor(db: Db, userId: string, cursor = ''): Promise<number | undefined> {
  const parts = cursorParts.safeParse(cursor.split('.'));
  if (!parts.success) return undefined;
  const [id, seq] = parts.data;
  const push = id === userId ? origin(userId) : await findPush(db, userId, id);
  return push && seq <= push.lastSeq ? seq : undefined;
}
