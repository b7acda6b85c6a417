// A draft as it is stored: by position, since 50,000 sets of field names are slow to write.
import type { LooseQuestion, QuestionType } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { type Sql, sql } from '../core/sql';

export type Payload = [
  type: QuestionType,
  stem: string,
  options: [key: string, text: string][],
  correctKeys: string[],
  blanks: string[][],
  referenceAnswer: string,
  explanation: string,
  tags: string[],
  folder: string[],
  line: number | null,
  sheet: string | null,
];

export const payloadOf = (question: LooseQuestion, line: number | null, sheet: string | null): Payload => [
  question.type,
  question.stem,
  question.options.map(({ key, text }) => [key, text]),
  question.correctKeys,
  question.blanks.map(({ accepted }) => accepted),
  question.referenceAnswer,
  question.explanation,
  question.tags,
  question.folder,
  line,
  sheet,
];

export function questionOf(payload: Payload): LooseQuestion {
  const [type, stem, options, correctKeys, blanks, referenceAnswer, explanation, tags, folder] = payload;
  return {
    type,
    stem,
    options: options.map(([key, text]) => ({ key, text })),
    correctKeys,
    blanks: blanks.map((accepted) => ({ accepted })),
    referenceAnswer,
    explanation,
    tags,
    folder,
  };
}

/** The drafts that match, in order, in batches small enough to leave the interface free. */
export async function* draftsInBatches(db: Reader, where: Sql) {
  for (let after: number | undefined = 0; after !== undefined;) {
    // Joined as text, since the payloads are JSON already.
    const rows: [id: number, payload: Payload][] = await db.json(sql`
      SELECT '[' || coalesce(group_concat('[' || id || ',' || payload || ']'), '') || ']'
      FROM (SELECT id, payload FROM draftQuestions WHERE id > ${after} AND ${where} ORDER BY id LIMIT 1000)`);
    if (rows.length > 0) yield rows.map(([id, payload]) => ({ id, question: questionOf(payload) }));
    after = rows.at(-1)?.[0];
  }
}
