// Works out every derived value afresh, and counts those that were wrong.
import { idsWhere } from '../core/ids';
import { listOf, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { refreshNoteSearch } from '../derived/note-search';
import { refreshProgress } from '../derived/progress';
import { refreshQuestionSearch } from '../derived/question-search';

/** `rows` selects a table's key first. Resolves to for how many keys `rebuild` changed anything. */
async function countRebuilt(tx: Transaction, rows: Sql, rebuild: () => Promise<void>): Promise<number> {
  await tx.run(sql`CREATE TEMP TABLE stale AS ${rows}`);
  await rebuild();
  const count = await tx.count(sql`
    SELECT count(DISTINCT key) FROM (
      SELECT * FROM (SELECT * FROM stale EXCEPT ${rows}) UNION ALL SELECT * FROM (${rows} EXCEPT SELECT * FROM stale))`);
  await tx.run(sql`DROP TABLE stale`);
  return count;
}

async function rebuildQuestions(tx: Transaction): Promise<void> {
  const ids = await idsWhere(tx, 'questions', sql`NOT purged`);
  await tx.run(sql`DELETE FROM questionSearch WHERE questionId NOT IN ${listOf(ids)}`);
  await refreshQuestionSearch(tx, ids);
  await refreshProgress(tx, await idsWhere(tx, 'questions', sql`mergedIntoId IS NULL`));
}

async function rebuildNotes(tx: Transaction): Promise<void> {
  await refreshNoteSearch(tx, await idsWhere(tx, 'notes', sql`NOT purged`));
}

async function rebuildDailyResults(tx: Transaction): Promise<void> {
  await tx.run(sql`
    UPDATE attempts SET bankId = questions.bankId FROM questions
    WHERE questions.id = questionId AND attempts.bankId <> questions.bankId`);
  await tx.run(sql`DELETE FROM dailyResults`);
  await tx.run(sql`
    INSERT INTO dailyResults (day, bankId, verdict, attempts)
    SELECT day, bankId, verdict, count(*) FROM attempts WHERE deleted = 0 GROUP BY bankId, day, verdict`);
}

export async function repairDerivedValues(tx: Transaction): Promise<number> {
  const questions = sql`
    SELECT id AS key, type, rightCount, wrongCount, lastResult, inWrongSet, liveBankId, images, text
    FROM questions LEFT JOIN questionSearch ON questionId = id WHERE NOT purged`;
  const notes = sql`SELECT noteId AS key, summary, text FROM noteSearch`;
  const days = sql`SELECT bankId || ' ' || day AS key, verdict, attempts FROM dailyResults WHERE attempts <> 0`;
  return (
    (await countRebuilt(tx, questions, () => rebuildQuestions(tx))) +
    (await countRebuilt(tx, notes, () => rebuildNotes(tx))) +
    (await countRebuilt(tx, days, () => rebuildDailyResults(tx)))
  );
}
