// Keeps a wrong clock's stamps from reaching other devices, where they would outrank every later change.
import {
  CLOCK_TOLERANCE_MS,
  type PortableRecord,
  RECORD_KINDS,
  type RecordKind,
  stampsOf,
} from '@aqb/domain';

import type { Reader } from '../core/reader';
import { joinSql, raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { readSyncState } from './state';

/** What the two clocks said at one moment. */
export interface ClockReading {
  server: number;
  device: number;
}

export function highestStampIn(kind: RecordKind, records: Iterable<PortableRecord>): number {
  let highest = 0;
  for (const record of records)
    for (const stamp of stampsOf(kind)) highest = Math.max(highest, record[stamp] as number);
  return highest;
}

export async function highestStampHere(db: Reader): Promise<number> {
  let highest = 0;
  for (const kind of RECORD_KINDS)
    highest = Math.max(
      highest,
      await db.count(raw(`SELECT max(max(0, ${stampsOf(kind).join()})) FROM ${kind}`)),
    );
  return highest;
}

/** A change has to stay above every synced stamp, even one that release 1.1 let through from a fast clock. */
export const latestTrustedStamp = ({ server }: ClockReading, highestSynced = 0): number =>
  Math.max(server + CLOCK_TOLERANCE_MS, highestSynced + 1);

/**
 * Lowers the stamps of unsynced changes that lie in the future. While the clock is still fast, the true time is
 * known. Once it has been put right, all that is known is that the change came after the last sync.
 */
export async function correctStamps(tx: Transaction, clocks: ClockReading): Promise<void> {
  const { highestStamp } = await readSyncState(tx);
  const limit = latestTrustedStamp(clocks, highestStamp);
  const earliest = highestStamp ? highestStamp + 1 : clocks.server;
  const ahead = clocks.device - clocks.server;
  const corrected = (stamp: Sql) => sql`CASE WHEN ${stamp} <= ${limit} THEN ${stamp}
    WHEN ${stamp} - ${ahead} <= ${limit} THEN max(${earliest}, ${stamp} - ${ahead}) ELSE ${earliest} END`;
  for (const kind of RECORD_KINDS) {
    const stamps = stampsOf(kind).map(raw);
    await tx.run(sql`
      UPDATE ${raw(kind)} SET ${joinSql(stamps.map((stamp) => sql`${stamp} = ${corrected(stamp)}`))}
      WHERE id IN (SELECT id FROM unsynced WHERE kind = ${kind}) AND max(0, ${joinSql(stamps)}) > ${limit}`);
  }
}
