// Checks one page of a push and holds it until the push lands.
import {
  checkRecord,
  isTrashable,
  type MediaId,
  mediaIdsIn,
  ownerOf,
  type PortableRecord,
  type PushReply,
  type RecordKind,
  type SyncEntry,
} from '@aqb/domain';
import { and, eq, lt, sum } from 'drizzle-orm';

import { daysFromNow, type Db } from '../../db/database';
import { syncPages } from '../../db/schema/sync';
import { ApiFailure } from '../../failure';
import { lockAccount } from '../accounts';
import type { Backend } from '../backend';
import { MEGABYTE } from '../uploads';
import { lackedMedia } from './records';

const DAYS_HELD = 7;

export interface HeldRow {
  id: string;
  kind: RecordKind;
  ownerId: string | null;
  answeredId: string | null;
  deleted: boolean;
  media: MediaId[];
  record: string;
}

export const fullMessage = (limitMb: number): string =>
  `Your account has used its ${limitMb.toLocaleString('en')} MB on the server. Delete something to go on syncing.`;

function rowOf(kind: RecordKind, record: PortableRecord): HeldRow {
  const json = JSON.stringify(record);
  const owner = ownerOf(kind);
  return {
    id: record.id,
    kind,
    ownerId: owner ? (record[owner.field] as string) : null,
    answeredId: kind === 'attempts' ? (record.versionId as string) : null,
    // A question that was merged into another lives on in it.
    deleted: isTrashable(kind) && record.deleted && !record.mergedIntoId,
    media: mediaIdsIn(json),
    record: json,
  };
}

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
    const row = rowOf(kind, checked.record);
    rowsById.set(row.id, row);
  });
  const rows = [...rowsById.values()];
  const json = JSON.stringify(rows);

  await db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const [held] = await tx
      .select({ bytes: sum(syncPages.bytes).mapWith(Number) })
      .from(syncPages)
      .where(eq(syncPages.userId, userId));
    // Twice the limit, so that an account which is too full can still send the deletes that make room.
    if ((held?.bytes ?? 0) > 2 * settings.STORAGE_LIMIT_MB * MEGABYTE) {
      throw new ApiFailure('storage_full', fullMessage(settings.STORAGE_LIMIT_MB));
    }
    const bytes = rows.reduce((total, { record }) => total + Buffer.byteLength(record), 0);
    await tx.insert(syncPages).values({ userId, id, bytes, rows: json }).onConflictDoNothing();
  });
  return {
    outcome: 'held',
    refused,
    missingMedia: await lackedMedia(
      db,
      userId,
      rows.flatMap(({ media }) => media),
    ),
  };
}

export async function dropStalePages(db: Db): Promise<void> {
  const stale = lt(syncPages.createdAt, daysFromNow(-DAYS_HELD));
  for (const { userId } of await db
    .selectDistinct({ userId: syncPages.userId })
    .from(syncPages)
    .where(stale)) {
    await db.transaction(async (tx) => {
      // A push that is landing has counted its pages already.
      await lockAccount(tx, userId);
      await tx.delete(syncPages).where(and(eq(syncPages.userId, userId), stale));
    });
  }
}
