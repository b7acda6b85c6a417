// Steps through a practice run, and sums it up.
import type { RunTitle, Tally } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { type Question, readQuestion } from '../library/questions';
import { type Attempt, type AttemptEntry, attemptInRun, readAttempt, readAttemptEntries } from './attempts';

export interface Run extends RunTitle {
  id: number;
  /** The place of the question on show, from 0. */
  index: number;
  length: number;
  endedAt: number | null;
}

const RUNS = raw(`
  SELECT practiceRuns.id, titleCode, title, currentIndex AS "index", json_array_length(questionIds) AS length, endedAt
  FROM practiceRuns JOIN runOrders ON runId = practiceRuns.id WHERE practiceRuns.deleted = 0`);

/** The places in a run's order whose question can still be asked. */
const livePlaces = (where: Sql) => sql`
  SELECT place.key FROM json_each(questionIds) AS place
  CROSS JOIN questions AS listed ON listed.id = place.value
  CROSS JOIN questions ON questions.id = coalesce(listed.mergedIntoId, listed.id)
  CROSS JOIN banks ON banks.id = questions.bankId
  WHERE questions.deleted = 0 AND banks.deleted = 0 AND ${where}`;

/** Those that still have a question to ask, most recently used first. */
export const listUnfinishedRuns = (db: Reader, workspaceId: number, limit = 1): Promise<Run[]> =>
  db.all(sql`
    ${RUNS} AND workspaceId = ${workspaceId} AND endedAt IS NULL
      AND EXISTS (${livePlaces(raw('place.key >= currentIndex'))})
    ORDER BY practiceRuns.updatedAt DESC, practiceRuns.id DESC LIMIT ${limit}`);

export interface RunStep {
  run: Run;
  /** Null once the run has ended. */
  question: Question | null;
  attempt: Attempt | null;
}

export async function readRunStep(db: Reader, runId: number): Promise<RunStep | null> {
  const run = await db.first<Run>(sql`${RUNS} AND practiceRuns.id = ${runId}`);
  if (!run) return null;
  const questionId = await db.value<number>(sql`
    SELECT coalesce(mergedIntoId, id) FROM questions
    WHERE id = (SELECT questionIds ->> ${`$[${run.index}]`} FROM runOrders WHERE runId = ${runId})`);
  if (run.endedAt !== null || questionId === null) return { run, question: null, attempt: null };
  const attemptId = await db.value<number>(attemptInRun(runId, run.index, questionId));
  return {
    run,
    question: await readQuestion(db, questionId),
    attempt: attemptId === null ? null : await readAttempt(db, attemptId),
  };
}

/** Ends a run, and forgets the part of its order that was never reached. */
export async function finishRun(tx: Transaction, runId: number): Promise<void> {
  const ended = await tx.update('practiceRuns', sql`id = ${runId} AND endedAt IS NULL`, { endedAt: tx.now });
  if (ended.length === 0) return;
  const questionIds = await tx.value<string>(sql`
    SELECT json_group_array(place.value)
    FROM practiceRuns JOIN runOrders ON runId = practiceRuns.id CROSS JOIN json_each(questionIds) AS place
    WHERE practiceRuns.id = ${runId}
      AND (place.key < currentIndex OR place.value IN (SELECT questionId FROM attempts WHERE runId = ${runId}))`);
  await tx.update('runOrders', sql`runId = ${runId}`, { questionIds: questionIds ?? '[]' });
}

/**
 * Leaves the place that `run` is at, passing over deleted questions. Going on from the last one ends the run.
 * The move is from that place and not from the stored one, so a double press skips nothing.
 */
export async function moveInRun(
  tx: Transaction,
  { id, index, length }: Run,
  direction: 'next' | 'previous',
): Promise<void> {
  const places =
    direction === 'next'
      ? livePlaces(sql`place.key > ${index} LIMIT 1`)
      : livePlaces(sql`place.key < ${index} ORDER BY place.key DESC LIMIT 1`);
  const target = await tx.value<number>(sql`SELECT (${places}) FROM runOrders WHERE runId = ${id}`);
  if (target === null && direction === 'previous') return;
  await tx.update('practiceRuns', sql`id = ${id} AND endedAt IS NULL`, { currentIndex: target ?? length });
  if (target === null) await finishRun(tx, id);
}

export interface RunTotals extends Tally {
  ungraded: number;
  durationSec: number;
}

export const readRunTotals = (db: Reader, runId: number): Promise<RunTotals> =>
  db.json(sql`
    SELECT json_object(
      'right', count(*) FILTER (WHERE verdict = 'right'), 'partial', count(*) FILTER (WHERE verdict = 'partial'),
      'wrong', count(*) FILTER (WHERE verdict = 'wrong'), 'ungraded', count(*) FILTER (WHERE verdict = 'ungraded'),
      'durationSec', coalesce(sum(durationSec), 0))
    FROM attempts WHERE runId = ${runId} AND deleted = 0`);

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
