// The marks of a mock exam that has been handed in. They come from its attempts, so they follow later grades.
import {
  type ExamTerms,
  type FolderScore,
  type Points,
  type QuestionContent,
  type QuestionType,
  scoresByFolder,
} from '@aqb/domain';

import { decodeContent } from '../../codecs/content';
import type { Reader } from '../../core/reader';
import { listOf, raw, sql } from '../../core/sql';
import { type AttemptEntry, readAttemptEntries } from '../attempts';
import { CAN_BE_ASKED, PLACES } from '../runs';

export interface ExamQuestion extends Points {
  place: number;
  questionId: number;
  /** As it was answered, or as it is now. Null when it cannot be read. */
  content: QuestionContent | null;
  /** Null for a question that was never reached. */
  attempt: AttemptEntry | null;
}

export interface ExamResult {
  questions: ExamQuestion[];
  folders: FolderScore[];
}

type Named = { id: number; name: string };

async function readFolderPaths(db: Reader, bankIds: number[]): Promise<(folderId: number | null) => Named[]> {
  const rows = await db.all<Named & { parentId: number | null }>(
    sql`SELECT id, parentId, name FROM folders WHERE bankId IN ${listOf(bankIds)}`,
  );
  const folders = new Map<number | null, (typeof rows)[number]>(rows.map((folder) => [folder.id, folder]));
  return (folderId) => {
    const path = new Set<Named>();
    for (let at = folders.get(folderId); at && !path.has(at); at = folders.get(at.parentId)) path.add(at);
    return [...path].reverse();
  };
}

export async function readExamResult(db: Reader, runId: number, terms: ExamTerms): Promise<ExamResult> {
  const rows = await db.all<
    Record<'place' | 'questionId' | 'bankId', number> &
      Record<'folderId' | 'attemptId' | 'points', number | null> & {
        type: QuestionType;
        bankName: string;
        content: string | null;
      }
  >(sql`
    SELECT place.key AS place, questions.id AS questionId, questions.type, questions.folderId, questions.bankId,
      banks.name AS bankName, attempts.id AS attemptId, points,
      iif(attempts.id IS NULL, (SELECT content FROM questionVersions WHERE id = questions.versionId), NULL) AS content
    FROM runOrders CROSS JOIN ${PLACES}
    LEFT JOIN attempts INDEXED BY attemptsByQuestion ON attempts.questionId IN (listed.id, questions.id)
      AND attempts.runId = runOrders.runId AND attempts.deleted = 0
    WHERE runOrders.runId = ${runId} AND (attempts.id IS NOT NULL OR ${CAN_BE_ASKED}) ORDER BY place.key`);
  const attemptIds = listOf(rows.flatMap(({ attemptId }) => attemptId ?? []));
  const attempts = await readAttemptEntries(db, sql`SELECT value FROM ${attemptIds}`, raw('attempts.id'));
  const attemptsById = new Map<number | null, AttemptEntry>(attempts.map((attempt) => [attempt.id, attempt]));
  const pathOf = await readFolderPaths(db, [...new Set(rows.map(({ bankId }) => bankId))]);

  const questions = rows.map(
    ({ place, questionId, type, bankId, bankName, folderId, attemptId, points, content }) => {
      const attempt = attemptsById.get(attemptId) ?? null;
      const possible = points ?? terms.points[type];
      return {
        place,
        questionId,
        attempt,
        content: attempt ? attempt.content : decodeContent(content),
        path: [{ id: bankId, name: bankName }, ...pathOf(folderId)],
        possible,
        earned: (possible * (attempt?.score ?? 0)) / 100,
        pending: attempt?.verdict === 'ungraded' ? possible : 0,
      };
    },
  );
  return { questions, folders: scoresByFolder(questions) };
}
