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

/** Every change adds a record or raises a stamp, so it changes this. The modulus keeps the sums from overflowing. */
export async function fingerprintOf(db: Reader): Promise<string> {
  const parts: (string | null)[] = [];
  for (const kind of RECORD_KINDS) {
    const stamps = raw(stampsOf(kind).join(' + '));
    parts.push(
      await db.value<string>(sql`SELECT count(*) || ':' || sum((${stamps}) % 1000000007) FROM ${raw(kind)}`),
    );
  }
  return parts.join();
}
