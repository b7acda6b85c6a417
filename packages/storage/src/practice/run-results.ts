// Sums runs up, one at a time for its summary and a page at a time for History.
import type { HistoryFilter, Points, Tally } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { allOf, listOf, raw, type Sql, sql } from '../core/sql';
import { type AttemptEntry, readAttemptEntries } from './attempts';
import { attemptCondition } from './history';
import { CAN_BE_ASKED, readRuns, type Run } from './runs';

/** `earned` and `pending` are points, which only the attempts of an exam have. */
export interface RunTotals extends Tally, Omit<Points, 'possible'> {
  ungraded: number;
  durationSec: number;
}

const TOTALS = raw(`json_object(
  'right', count(*) FILTER (WHERE verdict = 'right'), 'partial', count(*) FILTER (WHERE verdict = 'partial'),
  'wrong', count(*) FILTER (WHERE verdict = 'wrong'), 'ungraded', count(*) FILTER (WHERE verdict = 'ungraded'),
  'earned', total(points * score / 100), 'pending', total(points) FILTER (WHERE verdict = 'ungraded'),
  'durationSec', total(durationSec))`);

const totalsOf = (runId: number | Sql) =>
  sql`SELECT ${TOTALS} FROM attempts WHERE runId = ${runId} AND deleted = 0`;

export const readRunTotals = (db: Reader, runId: number): Promise<RunTotals> => db.json(totalsOf(runId));

/** The questions that were answered wrongly or in part in a run, and can still be asked. */
export const mistakesOf = (runId: number): Sql => sql`
  SELECT DISTINCT questions.id FROM attempts
  CROSS JOIN questions AS asked ON asked.id = attempts.questionId
  CROSS JOIN questions ON questions.id = coalesce(asked.mergedIntoId, asked.id)
  CROSS JOIN banks ON banks.id = questions.bankId
  WHERE runId = ${runId} AND attempts.deleted = 0 AND verdict IN ('wrong', 'partial') AND ${CAN_BE_ASKED}`;

export const countMistakes = (db: Reader, runId: number): Promise<number> =>
  db.count(sql`SELECT count(*) FROM (${mistakesOf(runId)})`);

/** In the order that they were answered. */
export const listRunAttempts = (
  db: Reader,
  runId: number,
  after: Pick<AttemptEntry, 'id'> | undefined,
  limit: number,
): Promise<AttemptEntry[]> =>
  readAttemptEntries(
    db,
    sql`SELECT id FROM attempts WHERE runId = ${runId} AND deleted = 0 AND id > ${after?.id ?? 0} ORDER BY id LIMIT ${limit}`,
    raw('attempts.id'),
  );

/** Runs with an attempt that the filter matches. An exam that was handed in empty has a result too. */
function inHistory({ workspaceId, bankId, ...answered }: HistoryFilter): Sql {
  const narrowed = [bankId, ...Object.values(answered)].some((part) => part !== undefined);
  const matching = allOf(attemptCondition(answered), bankId !== undefined && sql`bankId = ${bankId}`);
  return sql`workspaceId = ${workspaceId} AND deleted = 0 AND (
    EXISTS (SELECT 1 FROM attempts INDEXED BY attemptsByRun WHERE runId = practiceRuns.id AND deleted = 0 AND ${matching})
    OR ${!narrowed} AND exam IS NOT NULL AND endedAt IS NOT NULL)`;
}

export interface RunEntry extends Run {
  totals: RunTotals;
}

const NEWEST_FIRST = raw('practiceRuns.createdAt DESC, practiceRuns.id DESC');

export async function listRuns(
  db: Reader,
  filter: HistoryFilter,
  after: Pick<Run, 'id' | 'createdAt'> | undefined,
  limit: number,
): Promise<RunEntry[]> {
  const ids = listOf(
    await db.column<number>(sql`
      SELECT id FROM practiceRuns
      WHERE ${allOf(after && sql`(createdAt, id) < (${after.createdAt}, ${after.id})`, inHistory(filter))}
      ORDER BY ${NEWEST_FIRST} LIMIT ${limit}`),
  );
  const totals = await db.json<Record<number, RunTotals>>(sql`
    SELECT json_group_object(CAST(page.value AS TEXT), json((${totalsOf(raw('page.value'))}))) FROM ${ids} AS page`);
  const runs = await readRuns(db, sql`practiceRuns.id IN ${ids} ORDER BY ${NEWEST_FIRST}`);
  return runs.map((run) => ({ ...run, totals: totals[run.id] as RunTotals }));
}

export const countRuns = (db: Reader, filter: HistoryFilter): Promise<number> =>
  db.count(sql`SELECT count(*) FROM practiceRuns WHERE ${inHistory(filter)}`);
