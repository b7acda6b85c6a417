// The files that an account's synced records name.
import { mediaFileName, type MediaId, MISSING_MEDIA_BATCH, type WantedMediaReply } from '@aqb/domain';
import { and, between, eq, isNotNull, sql, sum } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { syncRecords } from '../../db/schema/sync';
import { uploads } from '../../db/schema/uploads';
import type { Backend } from '../backend';
import { missingUploads, removeUploads } from '../uploads';
import type { Push } from './history';
import { byteLimitOf, isAnyOf, ofAccount } from './records';

/** The files that the records of a push, or of the whole account, name. */
export async function mediaNamed(db: Db, userId: string, push?: Push): Promise<MediaId[]> {
  const inPush = push && between(syncRecords.seq, push.afterSeq + 1, push.lastSeq);
  const rows = await db
    .select({ media: syncRecords.media })
    .from(syncRecords)
    .where(ofAccount(userId, isNotNull(syncRecords.media), inPush));
  return rows.flatMap(({ media }) => media ?? []);
}

export async function lackedMedia(db: Db, userId: string, named: readonly MediaId[]): Promise<MediaId[]> {
  const names = [...new Set(named)].map(mediaFileName);
  const lacked: string[] = [];
  while (names.length > 0)
    lacked.push(...(await missingUploads(db, userId, names.splice(0, MISSING_MEDIA_BATCH))));
  return lacked.map((name) => `media:${name}` as const);
}

export async function wantedMedia(
  { db, settings }: Backend,
  userId: string,
  ids: MediaId[],
): Promise<WantedMediaReply> {
  const named = new Set(await mediaNamed(db, userId));
  const [user] = await db.select({ storedBytes: users.storedBytes }).from(users).where(eq(users.id, userId));
  return {
    ids: await lackedMedia(
      db,
      userId,
      ids.filter((id) => named.has(id)),
    ),
    freeBytes: Math.max(0, byteLimitOf(settings) - (user?.storedBytes ?? 0)),
  };
}

/** A condition on `uploads`: it is one of these, and no record names it. */
const unusedAmong = (userId: string, ids: Set<MediaId>) =>
  and(
    isAnyOf(uploads.id, [...ids].map(mediaFileName)),
    sql`'media:' || ${uploads.id} not in (
      select unnest(media) from ${syncRecords} where user_id = ${userId} and media is not null)`,
  );

export async function bytesOfUnused(db: Db, userId: string, ids: Set<MediaId>): Promise<number> {
  const [total] = await db
    .select({ bytes: sum(uploads.bytes).mapWith(Number) })
    .from(uploads)
    .where(and(eq(uploads.userId, userId), unusedAmong(userId, ids)));
  return total?.bytes ?? 0;
}

export async function removeUnused(backend: Backend, userId: string, ids: Set<MediaId>): Promise<void> {
  if (ids.size > 0) await removeUploads(backend, userId, unusedAmong(userId, ids));
}
