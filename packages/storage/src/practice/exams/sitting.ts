// A mock exam from its start to its hand-in. Until then its answers are drafts, so no screen can show their keys.
import {
  answerDraftSchema,
  answerInDraft,
  type ExamClock,
  gradeLocally,
  isEmptyAnswer,
  NOT_ANSWERED,
  Refusal,
  timeLeft,
} from '@aqb/domain';

import { decodeContent } from '../../codecs/content';
import type { Reader } from '../../core/reader';
import { raw, sql } from '../../core/sql';
import type { Transaction } from '../../core/transaction';
import { encodeAnswer, lastAttemptAt } from '../attempts';
import { CAN_BE_ASKED, PLACES, readRun } from '../runs';
import { insertRun, listedIds } from '../starting';
import { drawExam } from './draw';
import { readExamPreset } from './presets';

const DRAFTS = 'exam:';
export const examDraftKey = (runId: number, place: number): string => `${DRAFTS}${runId}:${place}`;

export interface ExamSitting {
  runId: number;
  /** Null without a time limit. */
  clock: ExamClock | null;
}

/** The one exam that is under way on this device, if any. */
export async function readExamSitting(db: Reader): Promise<ExamSitting | null> {
  const row = await db.first<{ runId: number; msLeft: number | null; checkedAt: number }>(sql`
    SELECT runId, msLeft, checkedAt FROM examSittings
    JOIN practiceRuns ON practiceRuns.id = runId JOIN workspaces ON workspaces.id = workspaceId
    WHERE endedAt IS NULL AND practiceRuns.deleted = 0 AND workspaces.deleted = 0`);
  if (!row) return null;
  const { runId, msLeft, checkedAt } = row;
  return { runId, clock: msLeft === null ? null : { msLeft, checkedAt } };
}

async function clearSitting(tx: Transaction): Promise<void> {
  await tx.run(sql`DELETE FROM examSittings`);
  await tx.run(sql`DELETE FROM drafts WHERE key GLOB ${`${DRAFTS}*`}`);
}

/** Draws the questions and starts the clock. Resolves to the run. */
export async function startExam(tx: Transaction, presetId: number): Promise<number> {
  const preset = (await readExamPreset(tx, presetId))?.preset;
  if (!preset) throw new Refusal('That mock exam has been deleted, or cannot be read.');
  const sitting = await readExamSitting(tx);
  if (sitting) {
    const title = (await readRun(tx, sitting.runId))?.title;
    throw new Refusal(`“${title}” is still under way. Hand it in or discard it first.`);
  }
  await clearSitting(tx);

  const { name, source, rules } = preset;
  const runId = await insertRun(
    tx,
    { workspaceId: source.workspaceId, titleCode: 'exam', title: name, exam: JSON.stringify(rules) },
    listedIds((await drawExam(tx, preset)).questionIds),
    rules.shuffleOptions,
  );
  const msLeft = rules.minutes && rules.minutes * 60_000;
  await tx.insertRows('examSittings', [{ runId, msLeft, checkedAt: tx.now }]);
  return runId;
}

/** The places that still have a question to ask, each with what has been written there. */
async function readAnswers(db: Reader, runId: number) {
  const rows = await db.all<
    Record<'place' | 'questionId' | 'bankId' | 'versionId' | 'reached', number> & {
      latestAt: number | null;
      content: string;
      draft: string | null;
    }
  >(sql`
    SELECT place.key AS place, questions.id AS questionId, questions.bankId, questions.versionId, content,
      place.key <= max(currentIndex, furthestIndex) AS reached, (${lastAttemptAt(raw('questions.id'))}) AS latestAt,
      (SELECT value FROM drafts WHERE key = ${`${DRAFTS}${runId}:`} || place.key AND json_valid(value)) AS draft
    FROM practiceRuns CROSS JOIN runOrders ON runId = practiceRuns.id CROSS JOIN ${PLACES}
    CROSS JOIN questionVersions ON questionVersions.id = questions.versionId
    WHERE practiceRuns.id = ${runId} AND ${CAN_BE_ASKED} ORDER BY place.key`);
  return rows.flatMap((row) => {
    const content = decodeContent(row.content);
    const draft = answerDraftSchema.safeParse(JSON.parse(row.draft ?? 'null')).data;
    return content ? { ...row, content, draft, answer: answerInDraft(content, draft) } : [];
  });
}

export interface ExamPlace {
  place: number;
  answered: boolean;
  flagged: boolean;
}

export const readExamPlaces = async (db: Reader, runId: number): Promise<ExamPlace[]> =>
  (await readAnswers(db, runId)).map(({ place, answer, draft }) => ({
    place,
    answered: !isEmptyAnswer(answer),
    flagged: draft?.flagged ?? false,
  }));

/**
 * Turns the answers into attempts, dated no later than the end of the time limit. A question that was reached and
 * left empty is wrong. One that was never reached scores nothing, but says nothing of what the learner knows.
 */
export async function handInExam(tx: Transaction, runId: number): Promise<void> {
  const [sitting, terms] = [await readExamSitting(tx), (await readRun(tx, runId))?.exam];
  if (sitting?.runId !== runId || !terms) return;
  const msLeft = sitting.clock ? timeLeft(sitting.clock, tx.now) : 0;
  const endedAt = tx.now + Math.min(0, msLeft);

  const answers = await readAnswers(tx, runId);
  const attempts = answers
    .filter(({ reached, answer }) => reached || !isEmptyAnswer(answer))
    .map(({ place, questionId, bankId, versionId, latestAt, content, answer, draft }) => ({
      runId,
      place,
      questionId,
      bankId,
      versionId,
      points: terms.points[content.type],
      answer: encodeAnswer(answer),
      durationSec: Math.round(draft?.seconds ?? 0),
      day: tx.host.localDay(endedAt),
      createdAt: Math.max(endedAt, (latestAt ?? 0) + 1),
      ...(isEmptyAnswer(answer) ? NOT_ANSWERED : gradeLocally(content, answer)),
    }));
  await tx.insert('attempts', attempts, { undoable: false });

  const possible = answers.reduce((sum, { content }) => sum + terms.points[content.type], 0);
  const seconds = terms.minutes ? Math.round(terms.minutes * 60 - Math.max(0, msLeft) / 1000) : undefined;
  await tx.update('practiceRuns', sql`id = ${runId}`, {
    endedAt,
    exam: JSON.stringify({ ...terms, possible, seconds }),
  });
  await clearSitting(tx);
}

/**
 * Notes the time that is left, so that a device clock which goes back gives none, and hands the exam in once it is
 * up. `msSinceCheck` is the time since the last call, by a clock that cannot be set. Resolves to the time
 * that is left, or to null if there is no such clock.
 */
export async function checkExamClock(
  tx: Transaction,
  runId: number,
  msSinceCheck = 0,
): Promise<number | null> {
  const sitting = await readExamSitting(tx);
  if (sitting?.runId !== runId || !sitting.clock) return null;
  const msLeft = Math.round(timeLeft(sitting.clock, tx.now, msSinceCheck));
  await tx.run(sql`UPDATE examSittings SET msLeft = ${msLeft}, checkedAt = ${tx.now}`);
  if (msLeft <= 0) await handInExam(tx, runId);
  return msLeft;
}

/** Gives an exam up. It leaves no attempt and no result. */
export async function discardExam(tx: Transaction, runId: number): Promise<void> {
  if ((await readExamSitting(tx))?.runId !== runId) return;
  await tx.update('practiceRuns', sql`id = ${runId}`, { deleted: true, endedAt: tx.now });
  await clearSitting(tx);
}
