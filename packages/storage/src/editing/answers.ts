// How questions have been answered, and what their present keys would make of those answers.
import {
  type Answer,
  answerInTermsOf,
  answerSchema,
  type Grade,
  gradeLocally,
  optionKeysNow,
  progressFrom,
  type QuestionContent,
  type Rewording,
  rewordingsAffecting,
} from '@aqb/domain';

import { decodeContent } from '../codecs/content';
import type { Reader } from '../core/reader';
import { inBatches, listOf, sql } from '../core/sql';
import { withMerged } from '../derived/progress';
import { readContents } from '../library/rewrites';

export interface PastAnswer extends Grade {
  id: number;
  createdAt: number;
  /** The version that was answered. Null when it cannot be read. */
  content: QuestionContent | null;
  answer: Answer | null;
  /** The grade that the present key gives, where that is another. The learner's own verdicts have none. */
  regrade: (Grade & { answer: Answer }) | null;
}

export interface AnswerRecord {
  questionId: number;
  versionId: number;
  content: QuestionContent;
  /** Newest first. */
  attempts: PastAnswer[];
  /** Graded attempts that chose each of the present options, by key. */
  picks: Record<string, number>;
  /** Picks of options that have since been removed or reworded. */
  otherPicks: number;
  /** Reworded options on whose meaning some grade depends. */
  doubts: (Rewording & { id: string })[];
  inWrongSet: boolean;
  inWrongSetAfterRegrade: boolean;
}

/** An answer with the version whose keys and gaps it uses. */
interface Given {
  content: QuestionContent;
  answer: Answer;
}

interface Row extends Grade {
  id: number;
  questionId: number;
  createdAt: number;
  versionId: number;
  answer: string | null;
  regradedVersionId: number | null;
  regradedAnswer: string | null;
}

const parseAnswer = (text: string | null) => answerSchema.safeParse(JSON.parse(text ?? 'null')).data ?? null;

/** An earlier regrade may know a reworded option that the first answer does not. */
function gradeNow(forms: Given[], now: QuestionContent, meansTheSame: (rewording: Rewording) => boolean) {
  const answers = forms.flatMap(
    ({ content, answer }) => answerInTermsOf(content, answer, now, meansTheSame) ?? [],
  );
  const isWhole = ({ selectedKeys = [] }: Answer) =>
    selectedKeys.every((picked) => now.options.some(({ key }) => key === picked));
  const answer = answers.find(isWhole) ?? answers[0];
  return answer && { ...gradeLocally(now, answer), answer };
}

function picksNow({ content, answer }: Given, now: QuestionContent): string[] {
  const keys = optionKeysNow(content, now);
  return answer.selectedKeys?.flatMap((key) => keys.get(key) ?? []) ?? [];
}

function recordOf(
  { id: questionId, versionId, content: now }: { id: number; versionId: number; content: QuestionContent },
  rows: Row[],
  contents: Map<number | null, QuestionContent | null>,
  confirmed: readonly string[],
): AnswerRecord {
  const idOf = ({ key, from }: Rewording) => `${questionId} ${key} ${from}`;
  const picks = new Map<string, number>();
  const doubts = new Map<string, Rewording & { id: string }>();
  let otherPicks = 0;

  const attempts = rows.map(({ id, createdAt, verdict, score, gradedBy, ...row }): PastAnswer => {
    const [content = null, answer] = [contents.get(row.versionId), parseAnswer(row.answer)];
    const past = { id, createdAt, verdict, score, gradedBy, content, answer, regrade: null };
    if (!content || !answer || verdict === 'ungraded') return past;
    const later = { content: contents.get(row.regradedVersionId), answer: parseAnswer(row.regradedAnswer) };
    const forms = [{ content, answer }];
    if (later.content && later.answer) forms.push({ content: later.content, answer: later.answer });

    const picked = new Set(forms.flatMap((form) => picksNow(form, now)));
    for (const key of picked) picks.set(key, (picks.get(key) ?? 0) + 1);
    otherPicks += Math.max(0, (answer.selectedKeys?.length ?? 0) - picked.size);
    if (gradedBy !== 'local') return past;

    const rewordings = rewordingsAffecting(content, answer, now);
    const scoreIf = (same: boolean) => gradeNow(forms, now, () => same)?.score ?? score;
    if (rewordings.length > 0 && scoreIf(true) !== scoreIf(false))
      for (const rewording of rewordings) doubts.set(idOf(rewording), { ...rewording, id: idOf(rewording) });
    const grade = gradeNow(forms, now, (rewording) => confirmed.includes(idOf(rewording)));
    return grade && grade.score !== score ? { ...past, regrade: grade } : past;
  });

  return {
    questionId,
    versionId,
    content: now,
    inWrongSet: progressFrom(attempts.map(({ verdict }) => verdict)).inWrongSet,
    inWrongSetAfterRegrade: progressFrom(attempts.map((past) => (past.regrade ?? past).verdict)).inWrongSet,
    picks: Object.fromEntries(picks),
    otherPicks,
    doubts: [...doubts.values()],
    attempts: attempts.reverse(),
  };
}

/** Few enough that grading their attempts never holds up the interface. */
const QUESTIONS_AT_ONCE = 200;

/** For the readable questions. `confirmed` are the ids of the doubts whose option the learner says is the same. */
export async function readAnswerRecords(
  db: Reader,
  questionIds: readonly number[],
  confirmed: readonly string[] = [],
): Promise<AnswerRecord[]> {
  const records: AnswerRecord[] = [];
  for (const ids of inBatches(questionIds, QUESTIONS_AT_ONCE)) {
    const rows = await db.all<Row>(sql`
      SELECT attempts.id, wanted.value AS questionId, createdAt, versionId, verdict, score, gradedBy, regradedVersionId,
        iif(json_valid(answer), answer, NULL) AS answer,
        iif(json_valid(regradedAnswer), regradedAnswer, NULL) AS regradedAnswer
      FROM json_each(${JSON.stringify(ids)}) AS wanted
      CROSS JOIN attempts ON attempts.questionId IN ${withMerged(sql`wanted.value`)}
      WHERE deleted = 0 ORDER BY createdAt, uuid`);
    const contents = await readVersions(
      db,
      rows.flatMap(({ versionId, regradedVersionId }) => [versionId, regradedVersionId ?? versionId]),
    );
    const rowsOf = new Map(ids.map((id): [number, Row[]] => [id, []]));
    for (const row of rows) rowsOf.get(row.questionId)?.push(row);
    for await (const questions of readContents(db, ids)) {
      for (const question of questions)
        records.push(recordOf(question, rowsOf.get(question.id) ?? [], contents, confirmed));
    }
  }
  return records;
}

export async function readVersions(db: Reader, versionIds: readonly number[]) {
  const versions = await db.all<{ id: number; content: string }>(
    sql`SELECT id, content FROM questionVersions WHERE id IN ${listOf(versionIds)}`,
  );
  return new Map<number | null, QuestionContent | null>(
    versions.map(({ id, content }) => [id, decodeContent(content)]),
  );
}
