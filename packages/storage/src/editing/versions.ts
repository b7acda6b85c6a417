// A question's saved versions, newest first, each with the one before it to compare against.
import type { QuestionContent } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import { decodeContent } from '../codecs/content';

export interface QuestionVersion {
  id: number;
  /** Counts from 1. */
  number: number;
  createdAt: number;
  /** After an undo or a sync, the current version need not be the newest. */
  current: boolean;
  /** Null when it cannot be read. */
  content: QuestionContent | null;
  previous: QuestionContent | null;
}

export async function listQuestionVersions(
  db: Reader,
  questionId: number,
  { after, limit }: { after?: Pick<QuestionVersion, 'number'>; limit: number },
): Promise<QuestionVersion[]> {
  const rows = await db.all<{
    id: number;
    number: number;
    createdAt: number;
    current: number;
    content: string;
  }>(sql`
    SELECT versions.id, number, createdAt, content,
      versions.id = (SELECT versionId FROM questions WHERE id = ${questionId}) AS "current"
    FROM (
      SELECT id, row_number() OVER (ORDER BY createdAt, id) AS number FROM questionVersions WHERE questionId = ${questionId}
    ) AS versions JOIN questionVersions USING (id)
    WHERE number < ${after?.number ?? Number.MAX_SAFE_INTEGER} ORDER BY number DESC LIMIT ${limit + 1}`);
  const versions = rows.map((row) => ({
    ...row,
    current: row.current === 1,
    content: decodeContent(row.content),
  }));
  return versions
    .slice(0, limit)
    .map((version, index) => ({ ...version, previous: versions[index + 1]?.content ?? null }));
}
