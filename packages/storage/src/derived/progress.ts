// Caches on each question what its attempts say about it. Practising never restamps a question.
import { progressFrom, type Verdict } from '@aqb/domain';

import { inBatches, listOf, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

/** For an IN: a question and those that were merged into it, whose attempts and notes are now its own. */
export const withMerged = (questionId: number | Sql): Sql =>
  sql`(SELECT ${questionId} UNION ALL SELECT merged.id FROM questions AS merged WHERE merged.mergedIntoId = ${questionId})`;

export async function refreshProgress(tx: Transaction, questionIds: readonly number[]): Promise<void> {
  for (const batch of inBatches(questionIds)) {
    const histories = await tx.json<[id: number, verdicts: Verdict[]][]>(sql`
      SELECT json_group_array(json_array(questions.id, json((
        SELECT json_group_array(verdict ORDER BY attempts.createdAt, attempts.uuid) FROM attempts
        WHERE questionId IN ${withMerged(sql`questions.id`)} AND attempts.deleted = 0
      )))) FROM questions WHERE id IN ${listOf(batch)}`);
    const rows = histories.map(([id, verdicts]) => {
      const { rightCount, wrongCount, lastResult, inWrongSet } = progressFrom(verdicts);
      return [id, rightCount, wrongCount, lastResult, inWrongSet];
    });
    const fresh = sql`(item.value ->> 1, item.value ->> 2, item.value ->> 3, item.value ->> 4)`;
    await tx.run(sql`
      UPDATE questions SET (rightCount, wrongCount, lastResult, inWrongSet) = ${fresh}
      FROM json_each(${JSON.stringify(rows)}) AS item
      WHERE questions.id = item.value ->> 0 AND (rightCount, wrongCount, lastResult, inWrongSet) IS NOT ${fresh}`);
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
