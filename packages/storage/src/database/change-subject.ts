// Works out which question or bank a change was about, so that the list of recent changes can name it.
import { type RecordKind, summarizeRichText } from '@aqb/domain';

import { decodeContent } from '../codecs/content';
import type { Reader } from '../core/reader';
import { listOf, raw, sql } from '../core/sql';
import type { Step } from '../core/transaction';

export interface ChangeSubject {
  /** The start of its stem, when the change was to one question. */
  question?: string;
  banks: string[];
}

/** For each kind, the column that holds the question that it is about. */
const QUESTION_COLUMNS: Partial<Record<RecordKind, string>> = {
  questions: 'coalesce(mergedIntoId, id)',
  questionTags: 'questionId',
  attempts: 'questionId',
};
/** Rows spread evenly over a bulk change name its banks at no cost. */
const SAMPLE = 200;
const STEM_LENGTH = 80;

function sampleOf(steps: readonly Step[], kind: RecordKind): number[] {
  const rows = steps.flatMap((step) => (step.kind === kind ? step.rows : []));
  const stride = Math.ceil(rows.length / SAMPLE);
  return rows.filter((_, index) => index % stride === 0).map(([id]) => id);
}

export async function subjectOf(db: Reader, steps: readonly Step[]): Promise<ChangeSubject> {
  const idsOf = (kind: RecordKind) => listOf(sampleOf(steps, kind));
  const questionIds = new Set<number>();
  for (const [kind, column] of Object.entries(QUESTION_COLUMNS) as [RecordKind, string][]) {
    if (!steps.some((step) => step.kind === kind)) continue;
    const query = sql`SELECT json_group_array(${raw(column)}) FROM ${raw(kind)} WHERE id IN ${idsOf(kind)}`;
    for (const id of await db.json<number[]>(query)) questionIds.add(id);
  }
  const questions = sql`questions WHERE id IN ${listOf([...questionIds])}`;
  const banks = await db.column<string>(sql`
    SELECT name FROM banks
    WHERE id IN (SELECT bankId FROM ${questions} UNION SELECT bankId FROM folders WHERE id IN ${idsOf('folders')})
    ORDER BY name COLLATE NOCASE`);
  // A question that only went along with its folder or bank is not what the change was about.
  if (questionIds.size !== 1 || steps.some(({ kind }) => kind === 'folders' || kind === 'banks'))
    return { banks };
  const content = decodeContent(
    await db.value<string>(
      sql`SELECT content FROM questionVersions WHERE id = (SELECT versionId FROM ${questions})`,
    ),
  );
  return { banks, question: content ? summarizeRichText(content.stem, STEM_LENGTH) : undefined };
}
