// Caches on each question what its attempts say about it: its results and its memory.
// Practising never restamps a question.
import { MemoryModel, progressFrom, type Review, type Traits, type Verdict } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { inBatches, listOf, raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

/** For an IN: a question and those that were merged into it, whose attempts and notes are now its own. */
export const withMerged = (questionId: number | Sql): Sql =>
  sql`(SELECT ${questionId} UNION ALL SELECT merged.id FROM questions AS merged WHERE merged.mergedIntoId = ${questionId})`;

/** A graded attempt's day, as a `dayNumber`, and its verdict. */
export type Result = [day: number, verdict: Verdict];

/** The results of the question that `questions` stands for, oldest first, as JSON. */
export const resultsOf = (when: Sql = sql`TRUE`): Sql => sql`json((
  SELECT json_group_array(json_array(unixepoch(day) / 86400, verdict) ORDER BY attempts.createdAt, attempts.uuid)
  FROM attempts WHERE questionId IN ${withMerged(sql`questions.id`)} AND attempts.deleted = 0
    AND verdict <> 'ungraded' AND ${when}))`;

export const reviewsIn = (results: readonly Result[]): Review[] =>
  results.map(([day, verdict]) => [day, verdict === 'right']);

let lastModel: { traits: string; model: MemoryModel } | undefined;

export async function readMemoryModel(db: Reader): Promise<MemoryModel> {
  const traits = (await db.value<string>(sql`SELECT traits FROM memoryModel`)) ?? '{}';
  if (lastModel?.traits !== traits)
    lastModel = { traits, model: new MemoryModel(JSON.parse(traits) as Traits) };
  return lastModel.model;
}

const CACHED = [
  ...['rightCount', 'wrongCount', 'lastResult', 'inWrongSet'],
  ...['firstDay', 'rightAtFirst', 'lastDay', 'stability', 'difficulty'],
];
const STORED = raw(`(${CACHED.join()})`);
const FRESH = raw(`(${CACHED.map((_, index) => `item.value ->> ${index + 1}`).join()})`);

/** Four figures are closer than memory is known, and hide the last digits in which devices' arithmetic differs. */
const rounded = (value: number) => Number(value.toPrecision(4));

export async function refreshProgress(tx: Transaction, questionIds: readonly number[]): Promise<void> {
  const model = await readMemoryModel(tx);
  for (const batch of inBatches(questionIds)) {
    const histories = await tx.json<[id: number, results: Result[]][]>(sql`
      SELECT json_group_array(json_array(id, ${resultsOf()})) FROM questions WHERE id IN ${listOf(batch)}`);
    const rows = histories.map(([id, results]) => {
      const { rightCount, wrongCount, lastResult, inWrongSet } = progressFrom(
        results.map(([, verdict]) => verdict),
      );
      const reviews = reviewsIn(results);
      const memory = model.memoryOf(reviews);
      const remembered = memory ? [memory.day, rounded(memory.stability), rounded(memory.difficulty)] : [];
      return [id, rightCount, wrongCount, lastResult, inWrongSet, ...(reviews[0] ?? []), ...remembered];
    });
    await tx.run(sql`
      UPDATE questions SET ${STORED} = ${FRESH} FROM json_each(${JSON.stringify(rows)}) AS item
      WHERE questions.id = item.value ->> 0 AND ${STORED} IS NOT ${FRESH}`);
  }
}

export async function refreshAfterAttempts(tx: Transaction, attemptIds: readonly number[]): Promise<void> {
  tx.tablesWritten.add('dailyResults');
  const questionIds = await tx.json<number[]>(sql`
    SELECT json_group_array(DISTINCT coalesce(mergedIntoId, questions.id))
    FROM attempts JOIN questions ON questions.id = questionId WHERE attempts.id IN ${listOf(attemptIds)}`);
  await refreshProgress(tx, questionIds);
}

/** A question that was split off again no longer says where it had been, so every practised one is redone. */
export async function refreshAfterMerges(tx: Transaction, questionIds: readonly number[]): Promise<void> {
  const practised = await tx.json<number[]>(sql`
    SELECT json_group_array(id) FROM questions WHERE id IN ${listOf(questionIds)}
    AND EXISTS (SELECT 1 FROM attempts WHERE questionId = questions.id)`);
  if (practised.length === 0) return;
  const affected = await tx.json<number[]>(sql`
    SELECT json_group_array(id) FROM questions
    WHERE lastResult <> 'none' OR id IN ${listOf(practised)}
      OR id IN (SELECT mergedIntoId FROM questions WHERE id IN ${listOf(practised)})`);
  await refreshProgress(tx, affected);
}
