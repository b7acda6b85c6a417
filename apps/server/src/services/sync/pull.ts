// One page of what an account's devices have pushed since a cursor.
import { type PortableRecord, type RecordKind, tombstoneOf, SYNC_LIMITS } from '@aqb/domain';
import { between, gt, sql } from 'drizzle-orm';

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
  const { rows } = await db.execute<{ seq: string }>(sql`
    select seq from (
      select seq, sum(${RECORD_BYTES}) over (order by seq) as length
      from ${syncRecords} where ${ofAccount(userId, between(seq, next.seq, end))}
    ) as page where length > ${SYNC_LIMITS.pageLength} order by seq limit 1`);
  return Number(rows[0]?.seq ?? end);
}

/** The entries as JSON. Fetching costs by the row, so they come as lines of one value, each after its `purged` flag. */
async function entriesBetween(db: Db, userId: string, first: number, last: number): Promise<string[]> {
  const [page] = await db
    .select({
      lines: sql<string | null>`string_agg(
        purged::int || '{"kind":"' || kind || '","record":' || record || '}', chr(10) order by seq)`,
    })
    .from(syncRecords)
    .where(ofAccount(userId, between(syncRecords.seq, first, last)));
  return (page?.lines?.split('\n') ?? []).map((line) => {
    if (line.startsWith('0')) return line.slice(1);
    const { kind, record } = JSON.parse(line.slice(1)) as { kind: RecordKind; record: PortableRecord };
    return JSON.stringify({ kind, record: tombstoneOf(kind, record) });
  });
}

/** A `PullReply` as JSON, so that records pass through without being parsed. */
export const pullPage = (db: Db, userId: string, since?: string): Promise<string> =>
  db.transaction(
    async (tx) => {
      const latest = await latestPush(tx, userId);
      const known = await seqOfCursor(tx, userId, since);
      const after = known ?? 0;
      const last = Math.min(await endOfPage(tx, userId, after), latest.lastSeq);
      const entries = await entriesBetween(tx, userId, after + 1, last);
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
