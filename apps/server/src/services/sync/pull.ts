// One page of what an account's devices have pushed since a cursor.
import { type PortableRecord, shellOf, SYNC_LIMITS } from '@aqb/domain';
import { between, gt } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { syncRecords } from '../../db/schema/sync';
import { cursorAt, latestPush, seqOfCursor } from './history';
import { ofAccount, RECORD_BYTES } from './records';

/** Pages are ranges of numbers, so that each costs the same however many records follow it. */
async function endOfPage(db: Db, userId: string, after: number): Promise<number> {
  const { seq } = syncRecords;
  const [next] = await db
    .select({ seq })
    .from(syncRecords)
    .where(ofAccount(userId, gt(seq, after)))
    .orderBy(seq)
    .limit(1);
  if (!next) return Infinity;
  const end = next.seq + SYNC_LIMITS.pageRecords - 1;
  const sizes = await db
    .select({ seq, bytes: RECORD_BYTES })
    .from(syncRecords)
    .where(ofAccount(userId, between(seq, next.seq, end)))
    .orderBy(seq);
  let length = 0;
  return sizes.find(({ bytes }) => (length += bytes) > SYNC_LIMITS.pageLength)?.seq ?? end;
}

/** A `PullReply` as JSON, so that records pass through without being parsed. */
export const pullPage = (db: Db, userId: string, since?: string): Promise<string> =>
  db.transaction(
    async (tx) => {
      const latest = await latestPush(tx, userId);
      const known = await seqOfCursor(tx, userId, since);
      const after = known ?? 0;
      const last = Math.min(await endOfPage(tx, userId, after), latest.lastSeq);
      const rows = await tx
        .select({ kind: syncRecords.kind, purged: syncRecords.purged, record: syncRecords.record })
        .from(syncRecords)
        .where(ofAccount(userId, between(syncRecords.seq, after + 1, last)))
        .orderBy(syncRecords.seq);
      const entries = rows.map(({ kind, purged, record }) => {
        const json = purged ? JSON.stringify(shellOf(JSON.parse(record) as PortableRecord)) : record;
        return `{"kind":"${kind}","record":${json}}`;
      });
      const page = {
        reset: known === undefined,
        cursor: cursorAt(latest, last),
        more: last < latest.lastSeq,
      };
      return `{"entries":[${entries.join()}],${JSON.stringify(page).slice(1)}`;
    },
    // The cursor and the rows must come from one moment, whatever lands meanwhile.
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
