// Records, grades and reads attempts. They are the truth that progress and statistics are derived from.
import {
  aiGrade,
  type Answer,
  answerSchema,
  fitsInField,
  type Grade,
  gradeLocally,
  gradeSchema,
  LIMITS,
  type QuestionContent,
  Refusal,
  selfGrade,
  UNGRADED,
  type Verdict,
} from '@aqb/domain';

import type { Reader } from '../core/reader';
import { raw, type Sql, sql } from '../core/sql';
import type { RowValues } from '../core/rows';
import type { Transaction } from '../core/transaction';
import { withMerged } from '../derived/progress';
import { decodeContent } from '../codecs/content';

/** An attempt as a list shows it. */
export interface AttemptEntry extends Grade {
  id: number;
  /** The question that it counts for now, which is another after a merge. */
  questionId: number;
  questionDeleted: boolean;
  bankName: string;
  /** The question as it was answered. Null when that cannot be read, or has been purged. */
  content: QuestionContent | null;
  day: string;
  createdAt: number;
}

export interface Attempt extends AttemptEntry {
  /** Null when it cannot be read. */
  answer: Answer | null;
  durationSec: number;
  /** What an override replaced. */
  firstGrade: Grade | null;
  aiFeedback: string | null;
  aiSample: boolean;
  /** The question has been edited since. */
  outdated: boolean;
  /** What the question says now. Null when it is deleted or cannot be read. */
  current: QuestionContent | null;
  /** After a regrade: the version whose key gave the grade, and the answer in its terms. */
  regrade: { content: QuestionContent; answer: Answer } | null;
}

type Stored<Value, Flags extends keyof Value, Texts extends keyof Value> = Omit<Value, Flags | Texts> &
  Record<Flags, number> &
  Record<Texts, string | null>;
type EntryRow = Stored<AttemptEntry, 'questionDeleted', 'content'>;
type AttemptRow = Stored<
  Omit<Attempt, 'regrade'>,
  'questionDeleted' | 'aiSample' | 'outdated',
  'content' | 'current' | 'answer' | 'firstGrade'
> &
  Record<'regradedContent' | 'regradedAnswer', string | null>;

const ENTRY_COLUMNS = raw(`
  attempts.id, verdict, score, gradedBy, day, attempts.createdAt, content, banks.name AS bankName,
  questions.id AS questionId, questions.deleted OR banks.deleted AS questionDeleted`);

const WITH_QUESTION = raw(`attempts
  CROSS JOIN questions AS asked ON asked.id = attempts.questionId
  CROSS JOIN questions ON questions.id = coalesce(asked.mergedIntoId, asked.id)
  CROSS JOIN banks ON banks.id = questions.bankId
  LEFT JOIN questionVersions ON questionVersions.id = attempts.versionId`);

const entryOf = <Row extends EntryRow>({ content, questionDeleted, ...rest }: Row) => ({
  ...rest,
  content: decodeContent(content),
  questionDeleted: questionDeleted === 1,
});

/** `ids` is a query for a page of attempts. */
export async function readAttemptEntries(db: Reader, ids: Sql, order: Sql): Promise<AttemptEntry[]> {
  const rows = await db.all<EntryRow>(
    sql`SELECT ${ENTRY_COLUMNS} FROM ${WITH_QUESTION} WHERE attempts.id IN (${ids}) ORDER BY ${order}`,
  );
  return rows.map(entryOf);
}

const contentOf = (versionId: string) =>
  raw(`SELECT content FROM questionVersions AS other WHERE other.id = ${versionId}`);
const decodeAnswer = (json: string | null) => answerSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null;

export async function readAttempt(db: Reader, id: number): Promise<Attempt | null> {
  const row = await db.first<AttemptRow>(sql`
    SELECT ${ENTRY_COLUMNS}, durationSec, aiFeedback, aiSample, attempts.versionId <> asked.versionId AS outdated,
      iif(attempts.versionId <> questions.versionId, (${contentOf('questions.versionId')}), NULL) AS current,
      (${contentOf('regradedVersionId')}) AS regradedContent,
      iif(json_valid(regradedAnswer), regradedAnswer, NULL) AS regradedAnswer,
      iif(json_valid(answer), answer, NULL) AS answer, iif(json_valid(firstGrade), firstGrade, NULL) AS firstGrade
    FROM ${WITH_QUESTION} WHERE attempts.id = ${id} AND attempts.deleted = 0`);
  if (!row) return null;
  const { regradedContent, regradedAnswer, ...entry } = entryOf(row);
  const [content, answer] = [decodeContent(regradedContent), decodeAnswer(regradedAnswer)];
  const current = row.current === null ? entry.content : decodeContent(row.current);
  return {
    ...entry,
    answer: decodeAnswer(row.answer),
    current: entry.questionDeleted ? null : current,
    regrade: content && answer && { content, answer },
    firstGrade: gradeSchema.safeParse(JSON.parse(row.firstGrade ?? 'null')).data ?? null,
    aiSample: row.aiSample === 1,
    outdated: row.outdated === 1,
  };
}

/** A run has at most one attempt at each place of its order. */
export const attemptInRun = (
  runId: number | null,
  place: number | null,
  questionId: number | Sql,
): Sql => sql`
  SELECT attempts.id FROM attempts INDEXED BY attemptsByQuestion
  WHERE questionId IN ${withMerged(questionId)} AND runId = ${runId} AND attempts.deleted = 0
    AND (place IS NULL OR place = ${place})`;

export interface Submission {
  runId: number | null;
  /** In the run's order, from 0. */
  place?: number | null;
  /** The version of the question that was on show. */
  versionId: number;
  answer: Answer;
  durationSec: number;
}

export const encodeAnswer = (answer: Answer): string =>
  JSON.stringify(Object.fromEntries(Object.entries(answer).filter(([, part]) => part?.length)));

/** A new attempt is stamped after this, so that a clock which goes back cannot reorder the Wrong set. */
export const lastAttemptAt = (questionId: Sql): Sql =>
  sql`SELECT max(createdAt) FROM attempts WHERE questionId IN ${withMerged(questionId)}`;

async function storeAttempt(
  tx: Transaction,
  { runId, place = null, versionId, answer, durationSec }: Submission,
  judge: (content: QuestionContent, answer: Answer) => Grade,
): Promise<number> {
  if (![answer.typedAnswer ?? '', ...(answer.blankAnswers ?? [])].every(fitsInField)) {
    throw new Refusal(`An answer can have at most ${LIMITS.fieldLength.toLocaleString('en')} characters.`);
  }
  const asked = await tx.first<{
    questionId: number;
    bankId: number;
    content: string;
    earlierId: number | null;
    latestAt: number | null;
  }>(sql`
    SELECT questions.id AS questionId, bankId, content, (${attemptInRun(runId, place, raw('questions.id'))}) AS earlierId,
      (${lastAttemptAt(raw('questions.id'))}) AS latestAt
    FROM questionVersions JOIN questions ON questions.id = questionVersions.questionId
    WHERE questionVersions.id = ${versionId}`);
  const content = decodeContent(asked?.content ?? null);
  if (!asked || !content) throw new Refusal('That question cannot be read, so it cannot be answered.');

  const { questionId, bankId, earlierId, latestAt } = asked;
  const fields = {
    versionId,
    durationSec: Math.max(0, Math.round(durationSec)),
    answer: encodeAnswer(answer),
    ...judge(content, answer),
  };
  if (earlierId !== null) {
    // A second press of Submit changes nothing: only an answer that awaits its grade is replaced.
    await tx.update('attempts', sql`id = ${earlierId} AND verdict = 'ungraded'`, fields);
    return earlierId;
  }
  const createdAt = Math.max(tx.now, (latestAt ?? 0) + 1);
  const day = tx.host.localDay(tx.now);
  return tx.insertOne(
    'attempts',
    { ...fields, runId, place, questionId, bankId, day, createdAt },
    { undoable: false },
  );
}

/** Grades and stores an answer. An open-ended one stays ungraded until it is judged. Resolves to the attempt. */
export const submitAnswer = (tx: Transaction, submission: Submission): Promise<number> =>
  storeAttempt(tx, submission, gradeLocally);

/** Stores an answer without giving its grade away. Submitting it later completes the same attempt. */
export const saveUngradedAnswer = (tx: Transaction, submission: Submission): Promise<number> =>
  storeAttempt(tx, submission, () => UNGRADED);

async function firstGradeOf(tx: Transaction, attemptId: number): Promise<Grade | null> {
  const attempt = await readAttempt(tx, attemptId);
  if (!attempt) throw new Refusal('That attempt has been deleted.');
  return attempt.firstGrade ?? (attempt.verdict === 'ungraded' ? null : gradeSchema.parse(attempt));
}

async function setGrade(
  tx: Transaction,
  id: number,
  grade: Grade,
  first: Grade | null,
  more: RowValues<'attempts'> = {},
) {
  await tx.update('attempts', sql`id = ${id}`, {
    ...grade,
    firstGrade: first && JSON.stringify(first),
    ...more,
  });
}

/** A self grade, or an override that keeps the first grade. Choosing the first verdict again brings that grade back. */
export async function judgeAttempt(
  tx: Transaction,
  attemptId: number,
  verdict: Exclude<Verdict, 'ungraded'>,
): Promise<void> {
  const first = await firstGradeOf(tx, attemptId);
  if (first?.verdict === verdict) await setGrade(tx, attemptId, first, null);
  else await setGrade(tx, attemptId, selfGrade(verdict), first);
}

export async function applyAiGrade(
  tx: Transaction,
  attemptId: number,
  { score, feedback, sample }: { score: number; feedback: string; sample: boolean },
): Promise<void> {
  const first = await firstGradeOf(tx, attemptId);
  await setGrade(tx, attemptId, aiGrade(score), first, { aiFeedback: feedback, aiSample: sample });
}
