// Steps through a run, be it practice or a mock exam.
import { type ExamTerms, examTermsSchema, type RunTitle, type Verdict } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { type Question, readQuestion } from '../library/questions';
import { type Attempt, attemptInRun, readAttempt } from './attempts';

export interface Run extends RunTitle {
  id: number;
  /** The place of the question on show, from 0. */
  index: number;
  length: number;
  /** Null keeps each question's options in their own order. */
  optionSeed: number | null;
  /** Null for practice. */
  exam: ExamTerms | null;
  createdAt: number;
  endedAt: number | null;
}

/** `rest` goes on from a WHERE that has left out deleted runs. */
export async function readRuns(db: Reader, rest: Sql): Promise<Run[]> {
  const rows = await db.all<Omit<Run, 'exam'> & { exam: string | null }>(sql`
    SELECT practiceRuns.id, titleCode, title, currentIndex AS "index", json_array_length(questionIds) AS length,
      optionSeed, iif(json_valid(exam), exam, NULL) AS exam, practiceRuns.createdAt, endedAt
    FROM practiceRuns JOIN runOrders ON runId = practiceRuns.id WHERE practiceRuns.deleted = 0 AND ${rest}`);
  return rows.map(({ exam, ...run }) => ({
    ...run,
    exam: exam === null ? null : (examTermsSchema.safeParse(JSON.parse(exam)).data ?? null),
  }));
}

export const readRun = async (db: Reader, runId: number): Promise<Run | null> =>
  (await readRuns(db, sql`practiceRuns.id = ${runId}`))[0] ?? null;

/** Follows a row of runOrders: each `place` of its order, with the question that stands there now and its bank. */
export const PLACES = raw(`json_each(questionIds) AS place
  CROSS JOIN questions AS listed ON listed.id = place.value
  CROSS JOIN questions ON questions.id = coalesce(listed.mergedIntoId, listed.id)
  CROSS JOIN banks ON banks.id = questions.bankId`);

export const CAN_BE_ASKED = raw('(questions.deleted = 0 AND questions.paused = 0 AND banks.deleted = 0)');

const livePlaces = (where: Sql) => sql`SELECT place.key FROM ${PLACES} WHERE ${CAN_BE_ASKED} AND ${where}`;

/** Those that can go on here, with an exam first and the rest by when they were last used. */
export const listUnfinishedRuns = (
  db: Reader,
  workspaceId: number,
  limit = 1,
  except?: RunTitle['titleCode'],
): Promise<Run[]> =>
  readRuns(
    db,
    sql`workspaceId = ${workspaceId} AND endedAt IS NULL
      AND ${except ? sql`titleCode IS NOT ${except}` : raw('TRUE')} AND iif(exam IS NULL,
        EXISTS (${livePlaces(raw('place.key >= currentIndex'))}), practiceRuns.id IN (SELECT runId FROM examSittings))
      ORDER BY exam IS NULL, practiceRuns.updatedAt DESC, practiceRuns.id DESC LIMIT ${limit}`,
  );

export interface RunStep {
  run: Run;
  /** Null once the run has ended. */
  question: Question | null;
  attempt: Attempt | null;
}

export async function readRunStep(db: Reader, runId: number): Promise<RunStep | null> {
  const run = await readRun(db, runId);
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

/** For a row of runOrders. An attempt of format 1 has no place of its own. */
const PLACE_OF_ATTEMPT = raw(
  'coalesce(attempts.place, (SELECT key FROM json_each(questionIds) WHERE value = attempts.questionId))',
);
const placesAnswered = (runId: number) => sql`
  SELECT ${PLACE_OF_ATTEMPT} AS answered, verdict FROM runOrders CROSS JOIN attempts USING (runId)
  WHERE runId = ${runId} AND attempts.deleted = 0`;

/** By place, for those that have an attempt. */
export const readRunVerdicts = (db: Reader, runId: number): Promise<Partial<Record<number, Verdict>>> =>
  db.json(sql`
    SELECT json_group_object(CAST(answered AS TEXT), verdict) FROM (${placesAnswered(runId)}) WHERE answered IS NOT NULL`);

/** Ends a practice run. Its order keeps only what was answered or skipped. An exam ends by being handed in. */
export async function finishRun(tx: Transaction, runId: number): Promise<void> {
  const unfinished = sql`id = ${runId} AND endedAt IS NULL AND exam IS NULL`;
  if ((await tx.update('practiceRuns', unfinished, { endedAt: tx.now })).length === 0) return;
  const answered = await tx.count(sql`SELECT 1 + max(answered) FROM (${placesAnswered(runId)})`);
  const questionIds = await tx.value<string>(sql`
    SELECT json_group_array(place.value)
    FROM practiceRuns JOIN runOrders ON runId = practiceRuns.id CROSS JOIN ${PLACES}
    WHERE practiceRuns.id = ${runId} AND place.key < max(currentIndex, furthestIndex, ${answered})
      AND (${CAN_BE_ASKED} OR place.value IN (SELECT questionId FROM attempts WHERE runId = ${runId}))`);
  await tx.update('runOrders', sql`runId = ${runId}`, { questionIds: questionIds ?? '[]' });
}

export async function jumpInRun(tx: Transaction, runId: number, place: number): Promise<void> {
  await tx.update('practiceRuns', sql`id = ${runId} AND endedAt IS NULL`, {
    currentIndex: place,
    furthestIndex: sql`max(furthestIndex, currentIndex, ${place})`,
  });
}

/**
 * Leaves the place that `run` is at, passing over deleted and paused questions. Going on from the last one ends
 * a practice run. The move is from that place and not from the stored one, so a double press skips nothing.
 */
export async function moveInRun(
  tx: Transaction,
  { id, index, length, exam }: Run,
  direction: 'next' | 'previous',
): Promise<void> {
  const places =
    direction === 'next'
      ? livePlaces(sql`place.key > ${index} LIMIT 1`)
      : livePlaces(sql`place.key < ${index} ORDER BY place.key DESC LIMIT 1`);
  const target = await tx.value<number>(sql`SELECT (${places}) FROM runOrders WHERE runId = ${id}`);
  if (target !== null) return jumpInRun(tx, id, target);
  if (direction === 'previous') return;
  // An exam goes no further than its last place, where Hand in is.
  await jumpInRun(tx, id, exam ? length - 1 : length);
  await finishRun(tx, id);
}
