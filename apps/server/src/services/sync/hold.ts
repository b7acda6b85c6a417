// Checks one page of a push and holds it until the push is committed.
import {
  checkRecord,
  type PortableRecord,
  type PushReply,
  RECORD_FORMAT,
  type SyncEntry,
  withLinkId,
} from '@aqb/domain';
import { and, eq, isNull, lt, sum } from 'drizzle-orm';

import { daysFromNow, type Db } from '../../db/database';
import { syncPages } from '../../db/schema/sync';
import { ApiFailure } from '../../failure';
import { lockAccount } from '../accounts';
import type { Backend } from '../backend';
import { lackedMedia } from './media';
import { type HeldRow, pageOf, rowOf } from './pages';
import { byteLimitOf } from './records';

const DAYS_HELD = 7;

export const fullMessage = (limitMb: number): string =>
  `Your account has used its ${limitMb.toLocaleString('en')} MB on the server. Delete something to go on syncing.`;

export async function holdPage(
  { db, settings }: Backend,
  userId: string,
  id: string,
  entries: SyncEntry[],
): Promise<PushReply> {
  const refused: { index: number; reason: string }[] = [];
  const rowsById = new Map<string, HeldRow>();
  entries.forEach(({ kind, record }, index) => {
    const checked = checkRecord(kind, record);
    if ('problem' in checked) return refused.push({ index, reason: checked.problem });
    // It is kept as it was sent, so that devices of an older format get back only what they know.
    const sent = withLinkId(kind, record as PortableRecord);
    rowsById.set(sent.id, rowOf(kind, sent));
  });
  const rows = [...rowsById.values()];

  await db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const [held] = await tx
      .select({ bytes: sum(syncPages.bytes).mapWith(Number) })
      .from(syncPages)
      .where(eq(syncPages.userId, userId));
    // Twice the limit, so that an account which is too full can still send the deletes that make room.
    if ((held?.bytes ?? 0) > 2 * byteLimitOf(settings)) {
      throw new ApiFailure('storage_full', fullMessage(settings.STORAGE_LIMIT_MB));
    }
    await tx
      .insert(syncPages)
      .values({ userId, id, ...pageOf(rows) })
      .onConflictDoNothing();
  });
  return {
    outcome: 'held',
    format: RECORD_FORMAT,
    refused,
    missingMedia: await lackedMedia(
      db,
      userId,
      rows.flatMap(({ media }) => media),
    ),
  };
}

export async function dropStalePages(db: Db): Promise<void> {
  const stale = and(lt(syncPages.createdAt, daysFromNow(-DAYS_HELD)), isNull(syncPages.afterSeq));
  for (const { userId } of await db
    .selectDistinct({ userId: syncPages.userId })
    .from(syncPages)
    .where(stale)) {
    await db.transaction(async (tx) => {
      // A push that is being committed has counted its pages already.
      await lockAccount(tx, userId);
      await tx.delete(syncPages).where(and(eq(syncPages.userId, userId), stale));
    });
  }
}
