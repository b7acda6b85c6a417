// One page of what an account's devices have pushed since a cursor.
import { setImmediate } from 'node:timers/promises';

import { type PortableRecord, RECORD_FORMAT, type RecordKind, tombstoneOf, SYNC_LIMITS } from '@aqb/domain';
import { between, gt, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { syncRecords } from '../../db/schema/sync';
import type { Backend } from '../backend';
import { cursorAt, latestPush, requireFormatOf, seqOfCursor } from './history';
import { finishOneStep, storedUpTo } from './pages';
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

/** The entries as JSON. Fetching costs by the row, so they come as lines of one value, each after a flag for tombstones. */
async function entriesBetween(db: Db, userId: string, first: number, last: number): Promise<string[]> {
  const [page] = await db
    .select({
      lines: sql<string | null>`string_agg(
        (purged or deleted)::int || '{"kind":"' || kind || '","record":' || record || '}', chr(10) order by seq)`,
    })
    .from(syncRecords)
    .where(ofAccount(userId, between(syncRecords.seq, first, last)));
  return (page?.lines?.split('\n') ?? []).map((line) => {
    if (line.startsWith('0')) return line.slice(1);
    const { kind, record } = JSON.parse(line.slice(1)) as { kind: RecordKind; record: PortableRecord };
    return JSON.stringify({ kind, record: tombstoneOf(kind, record) });
  });
}

/** Undefined while its records have yet to be stored. The last page also waits for the purge. */
async function readPage(tx: Db, userId: string, format: number, since?: string): Promise<string | undefined> {
  const latest = await latestPush(tx, userId);
  requireFormatOf(latest, format);
  const known = await seqOfCursor(tx, userId, since);
  const after = known ?? 0;
  const last = Math.min(await endOfPage(tx, userId, after), latest.lastSeq);
  const stored = await storedUpTo(tx, userId);
  if (stored !== undefined && (last > stored || last === latest.lastSeq)) return undefined;
  const entries = await entriesBetween(tx, userId, after + 1, last);
  const page = {
    format: RECORD_FORMAT,
    now: Date.now(),
    reset: known === undefined,
    cursor: cursorAt(latest, last),
    more: last < latest.lastSeq,
  };
  return `{"entries":[${entries.join()}],${JSON.stringify(page).slice(1)}`;
}

/** A `PullReply` as JSON, so that records pass through without being parsed. */
export async function pullPage(
  backend: Backend,
  userId: string,
  format: number,
  since?: string,
): Promise<string> {
  for (;;) {
    // The cursor and the rows must come from one moment, whatever is committed meanwhile.
    const page = await backend.db.transaction((tx) => readPage(tx, userId, format, since), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
    if (page) return page;
    // Where the push is being finished already, this only takes one of its turns.
    await finishOneStep(backend, userId);
    await setImmediate();
  }
}
