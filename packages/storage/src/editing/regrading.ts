// Notices when any change has touched a key, and regrades the attempts that the learner agrees to.
import { hasKeyChanged } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { inBatches, listOf, sql } from '../core/sql';
import type { Step, Transaction } from '../core/transaction';
import { type AnswerRecord, readAnswerRecords, readVersions } from './answers';

/** A question with the version that it had before. One that took in a duplicate's attempts has none. */
export type Revision = [questionId: number, versionBefore: number | null];

/** Every edit, undo, restore, merge and import is a commit of such steps, so none needs a case of its own. */
export const revisionsIn = (steps: readonly Step[]): Revision[] =>
  steps.flatMap(({ kind, fields, rows }) => {
    const [version, merge] = [fields.indexOf('versionId'), fields.indexOf('mergedIntoId')];
    if (kind !== 'questions' || (version < 0 && merge < 0)) return [];
    return rows.flatMap((row): Revision[] => {
      const at = 1 + Math.max(version, merge);
      const [before, after] = [row[at], row[at + fields.length]] as (number | null)[];
      if (before === after) return [];
      if (merge < 0) return [[row[0], before ?? null]];
      // Split off again by an undo, it may take back attempts that were graded by the other's key.
      return [[after ?? row[0], null]];
    });
  });

export const canRegrade = ({ attempts, doubts }: AnswerRecord): boolean =>
  doubts.length > 0 || attempts.some(({ regrade }) => regrade);

/** Those of the revised questions whose key changed in a way that matters to some attempt. */
export async function findRegradable(db: Reader, revisions: readonly Revision[]): Promise<number[]> {
  const changed = new Set<number>();
  for (const batch of inBatches(revisions, 500)) {
    const practised = await db.all<{ id: number; versionId: number }>(sql`
      SELECT id, versionId FROM questions
      WHERE id IN ${listOf(batch.map(([id]) => id))} AND deleted = 0 AND lastResult <> 'none'`);
    const versionsNow = new Map(practised.map(({ id, versionId }) => [id, versionId]));
    const pairs = batch.filter(([id]) => versionsNow.has(id));
    const contents = await readVersions(db, [
      ...versionsNow.values(),
      ...pairs.flatMap(([, id]) => id ?? []),
    ]);
    for (const [id, versionBefore] of pairs) {
      const [then, now] = [contents.get(versionBefore), contents.get(versionsNow.get(id) ?? null)];
      if (now && (!then || hasKeyChanged(then, now))) changed.add(id);
    }
  }
  return (await readAnswerRecords(db, [...changed])).filter(canRegrade).map(({ questionId }) => questionId);
}

/** Each attempt keeps the version that was answered beside the one that graded it. Resolves to how many changed. */
export async function regradeAttempts(
  tx: Transaction,
  questionIds: readonly number[],
  confirmed?: readonly string[],
): Promise<number> {
  const grades = (await readAnswerRecords(tx, questionIds, confirmed)).flatMap(({ attempts, versionId }) =>
    attempts.flatMap(({ id, regrade }) => {
      if (!regrade) return [];
      const { answer, ...grade } = regrade;
      return { id, ...grade, regradedVersionId: versionId, regradedAnswer: JSON.stringify(answer) };
    }),
  );
  return (await tx.updateEach('attempts', grades)).length;
}
