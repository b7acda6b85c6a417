// Keeps the memory model fitted to the learner's answers. Devices that hold the same attempts reach the same model.
import { fitTraits, lastDayFitted, MOST_ANSWERS_FITTED, type Pause } from '@aqb/domain';

import { idsWhere } from '../core/ids';
import type { Reader } from '../core/reader';
import { inBatches, sql } from '../core/sql';
import type { Database } from '../database/database';
import { asJob, patientReader } from '../database/jobs';
import { refreshProgress, type Result, resultsOf, reviewsIn } from '../derived/progress';

/** The last day to fit to, and a text that changes when an answer up to that day is added, removed or regraded. */
async function readEvidence(db: Reader, today: string) {
  const days = await db.json<[day: string, answers: number, right: number][]>(sql`
    SELECT json_group_array(json_array(day, answers, "right") ORDER BY day) FROM (
      SELECT day, sum(attempts) AS answers, sum(iif(verdict = 'right', attempts, 0)) AS "right"
      FROM dailyResults WHERE day < ${today} AND verdict <> 'ungraded' GROUP BY day)`);
  const lastDay = lastDayFitted(days.map(([day, answers]) => [day, answers])) ?? '';
  const fitted = days.filter(([day]) => day <= lastDay);
  const totalOf = (column: 1 | 2) => fitted.reduce((sum, each) => sum + each[column], 0);
  return { lastDay, evidence: lastDay && `${lastDay} ${totalOf(1)} ${totalOf(2)}` };
}

/** Whether `adaptMemory` has anything to do. */
export async function isMemoryOutdated(db: Reader, today: string): Promise<boolean> {
  const { evidence } = await readEvidence(db, today);
  return !(await db.first(
    sql`SELECT 1 FROM memoryModel WHERE evidence = ${evidence} AND outdatedFrom IS NULL`,
  ));
}

async function readLatestHistories(db: Reader, lastDay: string) {
  const histories = await db.json<Result[][]>(sql`
    SELECT json_group_array(${resultsOf(sql`day <= ${lastDay}`)} ORDER BY latest DESC, questions.uuid)
    FROM questions JOIN (
      SELECT questionId AS answeredId, max(createdAt) AS latest FROM (
        SELECT questionId, createdAt FROM attempts WHERE day <= ${lastDay} AND deleted = 0
        ORDER BY day DESC, createdAt DESC, uuid LIMIT ${MOST_ANSWERS_FITTED / 2})
      GROUP BY questionId) ON answeredId = questions.id
    WHERE mergedIntoId IS NULL`);
  return histories.map(reviewsIn);
}

/** Works in slices, and after a kill goes on where it was. Meanwhile plans use the memory that they have. */
export const adaptMemory = (database: Database, pause?: Pause): Promise<void> =>
  asJob(database, async () => {
    const db = patientReader(database);
    const { lastDay, evidence } = await readEvidence(db, db.host.localDay(db.host.now()));
    if (evidence !== (await db.value(sql`SELECT evidence FROM memoryModel`))) {
      const traits = JSON.stringify(await fitTraits(await readLatestHistories(db, lastDay), pause));
      await database.write((tx) =>
        tx.run(sql`
          UPDATE memoryModel
          SET evidence = ${evidence}, traits = ${traits}, outdatedFrom = iif(traits = ${traits}, outdatedFrom, 0)`),
      );
    }
    const from = await db.value<number>(sql`SELECT outdatedFrom FROM memoryModel`);
    if (from === null) return;
    const ids = await idsWhere(
      db,
      'questions',
      sql`id >= ${from} AND lastDay IS NOT NULL AND mergedIntoId IS NULL`,
    );
    await database.writeInPieces([...inBatches(ids, 500), []], async (tx, batch) => {
      await refreshProgress(tx, batch);
      await tx.run(sql`UPDATE memoryModel SET outdatedFrom = ${batch.at(-1) ?? null}`);
      await pause?.();
    });
  });
