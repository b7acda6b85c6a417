// Chooses the questions of a new run, and starts it.
import { type PracticeSource, Refusal, type RunTitle, sourceKey, titleCodeOf } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { allOf, raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { filterCondition } from '../library/selection';
import { attemptCondition } from './history';
import { mistakesOf } from './run-results';
import { finishRun } from './runs';

export const SEQUENCE = 'questions.bankId, questions.position, questions.id';

export const sourceCondition = ({ answered, ...filter }: PracticeSource): Sql =>
  allOf(
    filterCondition(filter),
    // Asked this way, a whole bank is counted from indexes alone.
    raw('questions.id NOT IN (SELECT id FROM questions WHERE paused = 1)'),
    answered &&
      sql`questions.id IN (
        SELECT coalesce(asked.mergedIntoId, asked.id) FROM questions AS asked WHERE asked.id IN (
          SELECT questionId FROM attempts WHERE attempts.deleted = 0 AND ${attemptCondition(answered)}))`,
  );

/** Questions beyond the furthest one that was graded in this source's last sequential run. */
const beyondLastRun = (source: PracticeSource): Sql => sql`(${raw(SEQUENCE)}) > (
  SELECT ${raw(SEQUENCE)} FROM attempts JOIN questions ON questions.id = questionId
  WHERE verdict <> 'ungraded' AND runId = (
    SELECT id FROM practiceRuns
    WHERE sourceFilter = ${sourceKey(source)} AND shuffled = 0 AND deleted = 0
      AND EXISTS (SELECT 1 FROM attempts WHERE runId = practiceRuns.id AND verdict <> 'ungraded')
    ORDER BY createdAt DESC, id DESC LIMIT 1)
  ORDER BY ${raw(SEQUENCE.replaceAll(',', ' DESC,'))} DESC LIMIT 1)`;

export interface SourceSize {
  total: number;
  /** How many come after the place where the last sequential run stopped; 0 when there is nothing to continue. */
  remaining: number;
}

export const measureSource = (db: Reader, source: PracticeSource): Promise<SourceSize> =>
  db.json(sql`
    SELECT json_object('total', count(*), 'remaining', count(*) FILTER (WHERE ${beyondLastRun(source)}))
    FROM questions WHERE ${sourceCondition(source)}`);

export interface RunPlan {
  /** The names of the source's bank, folder and tags. */
  title: string;
  source: PracticeSource;
  /** `continued` is sequential, from where the last such run stopped. */
  order: 'sequential' | 'continued' | 'shuffled';
  /** Null takes them all. */
  count: number | null;
  shuffleOptions?: boolean;
}

const OPTION_SEEDS = 1_000_000;

export const listedIds = (questionIds: readonly number[]): Sql =>
  sql`SELECT value AS id FROM json_each(${JSON.stringify(questionIds)})`;

export async function insertRun(
  tx: Transaction,
  run: RunTitle & { workspaceId: number; sourceFilter?: string; shuffled?: boolean; exam?: string },
  ids: Sql,
  shuffleOptions = false,
): Promise<number> {
  const questionIds = await tx.value<string>(sql`SELECT json_group_array(id) FROM (${ids})`);
  if (!questionIds || questionIds === '[]') throw new Refusal('There are no questions to practise here.');
  const optionSeed = shuffleOptions ? Math.floor(Math.random() * OPTION_SEEDS) : null;
  const runId = await tx.insertOne(
    'practiceRuns',
    { sourceFilter: null, shuffled: false, ...run, optionSeed },
    { undoable: false },
  );
  await tx.insertOne('runOrders', { runId, questionIds }, { undoable: false });
  return runId;
}

/** It takes the place of an unfinished run of the same source. */
export async function startRun(
  tx: Transaction,
  { title, source, order, count, shuffleOptions }: RunPlan,
): Promise<number> {
  const { workspaceId } = source;
  if (!(await tx.first(sql`SELECT 1 FROM banks WHERE workspaceId = ${workspaceId} AND deleted = 0`))) {
    throw new Refusal('Practice needs a question bank. Create or import one first.');
  }
  const sourceFilter = sourceKey(source);
  const replaced = await tx.column<number>(
    sql`SELECT id FROM practiceRuns WHERE sourceFilter = ${sourceFilter} AND endedAt IS NULL`,
  );
  for (const runId of replaced) await finishRun(tx, runId);

  const shuffled = order === 'shuffled';
  return insertRun(
    tx,
    { workspaceId, titleCode: titleCodeOf(source), title, sourceFilter, shuffled },
    sql`SELECT id FROM questions WHERE ${allOf(sourceCondition(source), order === 'continued' && beyondLastRun(source))}
      ORDER BY ${raw(shuffled ? 'random()' : SEQUENCE)} LIMIT ${count ?? -1}`,
    shuffleOptions,
  );
}

/** Asks the questions in the order given. One that is listed twice is asked twice, and gets two attempts. */
export const startListedRun = (
  tx: Transaction,
  { questionIds, ...run }: RunTitle & { workspaceId: number; questionIds: readonly number[] },
): Promise<number> => insertRun(tx, run, listedIds(questionIds));

/** A new run of the questions that were answered wrongly or in part in another. */
export async function retryMistakes(tx: Transaction, runId: number): Promise<number> {
  const run = await tx.first<{ workspaceId: number; title: string; optionSeed: number | null }>(
    sql`SELECT workspaceId, title, optionSeed FROM practiceRuns WHERE id = ${runId}`,
  );
  if (!run) throw new Refusal('That practice run has been deleted.');
  const { workspaceId, title, optionSeed } = run;
  return insertRun(
    tx,
    { workspaceId, title, titleCode: 'mistakes', shuffled: true },
    sql`SELECT id FROM (${mistakesOf(runId)}) ORDER BY random()`,
    optionSeed !== null,
  );
}
