// What a database holds, in the numbers that a learner would recognise it by.
import { RECORD_KINDS, stampsOf } from '@aqb/domain';
import { z } from 'zod';

import type { Reader } from '../core/reader';
import { raw, sql } from '../core/sql';

export const totalsSchema = z.object({
  banks: z.int(),
  questions: z.int(),
  attempts: z.int(),
  notes: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** Trash is not counted. Without `within`, every workspace is. */
export async function countTotals(
  db: Reader,
  within: { workspaceId?: number; bankId?: number } = {},
): Promise<Totals> {
  const { workspaceId = null, bankId = null } = within;
  const workspaces = sql`(SELECT id FROM workspaces WHERE deleted = 0 AND id = coalesce(${workspaceId}, id))`;
  const banks = sql`FROM banks WHERE workspaceId IN ${workspaces} AND id = coalesce(${bankId}, id)`;
  return (await db.first<Totals>(sql`
    SELECT (SELECT count(*) ${banks} AND deleted = 0) AS banks,
      (SELECT count(*) FROM questions WHERE deleted = 0 AND bankId IN (SELECT id ${banks} AND deleted = 0)) AS questions,
      (SELECT coalesce(sum(attempts), 0) FROM dailyResults WHERE bankId IN (SELECT id ${banks})) AS attempts,
      (SELECT count(*) FROM notes WHERE deleted = 0 AND workspaceId IN ${workspaces} AND ${bankId} IS NULL) AS notes`)) as Totals;
}

/** Few enough that a tap need not wait long for the query. */
const ROWS_SUMMED_AT_ONCE = 5_000;
const MODULUS = 1_000_000_007;

/** Every change adds a record or moves a stamp, so it changes this. */
export async function fingerprintOf(db: Reader): Promise<string> {
  const parts: number[] = [];
  for (const kind of RECORD_KINDS) {
    const lastId = await db.count(sql`SELECT max(id) FROM ${raw(kind)}`);
    let sum = 0;
    for (let after = 0; after < lastId; after += ROWS_SUMMED_AT_ONCE) {
      sum += await db.count(sql`
        SELECT sum(1 + ${raw(`(${stampsOf(kind).join(' + ')}) % ${MODULUS}`)}) % ${raw(`${MODULUS}`)} FROM ${raw(kind)}
        WHERE id > ${after} AND id <= ${after + ROWS_SUMMED_AT_ONCE}`);
    }
    parts.push(sum);
  }
  return parts.join();
}
