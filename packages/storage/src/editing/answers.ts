// How a question has been answered, and what its present key would make of those answers.
import {
  type Answer,
  answerSchema,
  type Grade,
  gradeByCurrentKey,
  optionKeysNow,
  progressFrom,
  type QuestionContent,
} from '@aqb/domain';

import type { Reader } from '../core/reader';
import { listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { withMerged } from '../derived/progress';
import { decodeContent } from '../codecs/content';
import { readQuestion } from '../library/questions';

export interface PastAnswer extends Grade {
  id: number;
  createdAt: number;
  /** The version that was answered. Null when it cannot be read. */
  content: QuestionContent | null;
  answer: Answer | null;
  /** The grade that the present key gives, where that is another. The learner's own verdicts have none. */
  regrade: Grade | null;
}

export interface AnswerRecord {
  /** Newest first. */
  attempts: PastAnswer[];
  /** Graded attempts that chose each of the present options, by key. */
  picks: Record<string, number>;
  inWrongSet: boolean;
  inWrongSetAfterRegrade: boolean;
}

type Row = Grade & { id: number; createdAt: number; versionId: number; answer: string | null };

export async function readAnswerRecord(db: Reader, questionId: number): Promise<AnswerRecord> {
  const now = (await readQuestion(db, questionId))?.content;
  const rows = await db.all<Row>(sql`
    SELECT id, createdAt, versionId, verdict, score, gradedBy, iif(json_valid(answer), answer, NULL) AS answer
    FROM attempts WHERE questionId IN ${withMerged(questionId)} AND deleted = 0 ORDER BY createdAt, uuid`);
  const versions = await db.all<{ id: number; content: string }>(
    sql`SELECT id, content FROM questionVersions WHERE id IN ${listOf(rows.map(({ versionId }) => versionId))}`,
  );
  const contents = new Map(versions.map(({ id, content }) => [id, decodeContent(content)]));

  const picks = new Map<string, number>();
  const attempts = rows.map(({ versionId, ...row }): PastAnswer => {
    const content = contents.get(versionId) ?? null;
    const answer = answerSchema.safeParse(JSON.parse(row.answer ?? 'null')).data ?? null;
    if (!now || !content || !answer || row.verdict === 'ungraded')
      return { ...row, content, answer, regrade: null };

    for (const [keyThen, key] of optionKeysNow(content, now)) {
      if (answer.selectedKeys?.includes(keyThen)) picks.set(key, (picks.get(key) ?? 0) + 1);
    }
    const grade = row.gradedBy === 'local' ? gradeByCurrentKey(content, answer, now) : null;
    return { ...row, content, answer, regrade: grade?.score === row.score ? null : grade };
  });

  return {
    inWrongSet: progressFrom(attempts.map(({ verdict }) => verdict)).inWrongSet,
    inWrongSetAfterRegrade: progressFrom(attempts.map((past) => (past.regrade ?? past).verdict)).inWrongSet,
    picks: Object.fromEntries(picks),
    attempts: attempts.reverse(),
  };
}

/** Each attempt goes on showing the version that was answered. Resolves to how many changed. */
export async function regradeAttempts(tx: Transaction, questionId: number): Promise<number> {
  const { attempts } = await readAnswerRecord(tx, questionId);
  const grades = attempts.flatMap(({ id, regrade }) => (regrade ? { id, ...regrade } : []));
  return (await tx.updateEach('attempts', grades)).length;
}
