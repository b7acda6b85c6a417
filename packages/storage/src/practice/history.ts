// Pages of past attempts, newest first, and their totals.
import type { AttemptFilter, DayTally, HistoryFilter } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { allOf, listOf, raw, type Sql, sql } from '../core/sql';
import { withMerged } from '../derived/progress';
import { type AttemptEntry, readAttemptEntries } from './attempts';

/** A condition on attempts, and equally on their daily rollup. */
export const attemptCondition = ({ verdict, from, to }: AttemptFilter): Sql =>
  allOf(
    verdict && sql`verdict = ${verdict}`,
    from !== undefined && sql`day >= ${from}`,
    to !== undefined && sql`day <= ${to}`,
  );

// Attempts outlive their bank, so deleted banks count here.
const inBanks = ({ workspaceId, bankId }: HistoryFilter) =>
  sql`bankId IN (SELECT id FROM banks WHERE ${allOf(sql`workspaceId = ${workspaceId}`, bankId !== undefined && sql`id = ${bankId}`)})`;

const NEWEST_FIRST = raw('day DESC, attempts.createdAt DESC, attempts.id DESC');

export async function listHistory(
  db: Reader,
  filter: HistoryFilter,
  after: Pick<AttemptEntry, 'day' | 'createdAt' | 'id'> | undefined,
  limit: number,
): Promise<AttemptEntry[]> {
  // The rollup names the days that hold matches, so a rare verdict or an old bank never scans the rest.
  // Each has at least one, so a page needs no more days than rows, beside the one that it starts in.
  const days = await listHistoryDays(db, { ...filter, to: after?.day ?? filter.to }, limit + 1);
  const matches = allOf(
    sql`day IN ${listOf(days)} AND deleted = 0`,
    inBanks(filter),
    attemptCondition({ verdict: filter.verdict }),
    after && sql`(day <> ${after.day} OR (createdAt, id) < (${after.createdAt}, ${after.id}))`,
  );
  const page = sql`SELECT id FROM attempts INDEXED BY attemptsByDay WHERE ${matches} ORDER BY ${NEWEST_FIRST} LIMIT ${limit}`;
  return readAttemptEntries(db, page, NEWEST_FIRST);
}

export const countHistory = (db: Reader, filter: HistoryFilter): Promise<number> =>
  db.count(
    sql`SELECT sum(attempts) FROM dailyResults WHERE ${inBanks(filter)} AND ${attemptCondition(filter)}`,
  );

/** The days that have attempts, newest first. */
export const listHistoryDays = (db: Reader, filter: HistoryFilter, limit = -1): Promise<string[]> =>
  db.column(sql`
    SELECT DISTINCT day FROM dailyResults
    WHERE attempts > 0 AND ${inBanks(filter)} AND ${attemptCondition(filter)} ORDER BY day DESC LIMIT ${limit}`);

/** A question's attempts, newest first, with those of the questions that were merged into it. */
export function listQuestionAttempts(db: Reader, questionId: number, limit: number): Promise<AttemptEntry[]> {
  const order = raw('attempts.createdAt DESC, attempts.id DESC');
  const ids = sql`
    SELECT id FROM attempts WHERE questionId IN ${withMerged(questionId)} AND deleted = 0 ORDER BY ${order} LIMIT ${limit}`;
  return readAttemptEntries(db, ids, order);
}

/** The days with graded attempts, oldest first, in one bank, one workspace or all. */
export const readDailyResults = (
  db: Reader,
  {
    workspaceId,
    bankId,
    from,
    to,
  }: { workspaceId: number | null; bankId?: number; from: string; to?: string },
): Promise<DayTally[]> =>
  db.all(sql`
    SELECT day, sum(iif(verdict = 'right', attempts, 0)) AS "right",
      sum(iif(verdict = 'partial', attempts, 0)) AS partial, sum(iif(verdict = 'wrong', attempts, 0)) AS wrong
    FROM dailyResults
    WHERE ${attemptCondition({ from, to })} AND verdict <> 'ungraded' AND attempts > 0 AND bankId IN (
      SELECT banks.id FROM banks JOIN workspaces ON workspaces.id = workspaceId
      WHERE ${allOf(raw('workspaces.deleted = 0'), workspaceId !== null && sql`workspaceId = ${workspaceId}`, bankId !== undefined && sql`banks.id = ${bankId}`)})
    GROUP BY day ORDER BY day`);
