// A draft, and its row. Its content is stored as a saved version's is.
import { contentOf, type ImportProblem, type LooseQuestion } from '@aqb/domain';

import { decodeContent, encodeContent } from '../codecs/content';
import type { Reader } from '../core/reader';
import { type Sql, sql } from '../core/sql';

/** Where a draft came from. */
export interface DraftOrigin {
  /** Which of several files. Left out for the first. */
  file?: number;
  sheet?: string;
  line?: number;
  lastLine?: number;
  page?: number;
  box?: { left: number; top: number; right: number; bottom: number };
  /** What the file says there. */
  excerpt?: string;
  /** What its own app knows it by from one edition to the next. */
  externalId?: string;
  /** The learner's answers in that app, which become attempts. */
  history?: { at: number; verdict: 'right' | 'partial' | 'wrong'; durationSec: number }[];
}

/**
 * How a draft stands to what the learner has. A `duplicate` is in the bank, and a `repeat` earlier in the file.
 * `changed` updates a question from an earlier edition, and `conflict` would overwrite the learner's own text.
 * `gone` is no draft, but a question that the new edition lacks: accepting it moves that to Trash.
 */
export type DraftRelation = 'duplicate' | 'repeat' | 'changed' | 'conflict' | 'gone';

export interface ImportDraft extends DraftOrigin {
  id: number;
  question: LooseQuestion;
  accepted: boolean;
  /** The learner has changed it, so reading the file again leaves it alone. */
  edited: boolean;
  problem: ImportProblem | null;
  relation: DraftRelation | null;
  questionId: number | null;
  versionId: number | null;
}

export function rowOfDraft(importId: number, draft: ImportDraft) {
  const { id, question, accepted, edited, problem, relation, questionId, versionId } = draft;
  const { file, sheet, line, lastLine, page, box, excerpt, externalId, history } = draft;
  const { tags, folder, reference, paused } = question;
  const details = {
    tags,
    folder,
    reference,
    paused,
    file,
    sheet,
    line,
    lastLine,
    page,
    box,
    excerpt,
    externalId,
    history,
  };
  return {
    id,
    importId,
    accepted,
    edited,
    problem: problem && JSON.stringify(problem),
    relation,
    questionId,
    versionId,
    details: JSON.stringify(details),
    content: encodeContent(question),
  };
}

type DraftRow = ReturnType<typeof rowOfDraft>;
type Details = DraftOrigin & Pick<LooseQuestion, 'tags' | 'folder' | 'reference' | 'paused'>;

function draftOfRow(row: DraftRow): ImportDraft {
  const { tags, folder, reference, paused, ...origin } = JSON.parse(row.details) as Details;
  const content = decodeContent(row.content) ?? contentOf('open');
  return {
    id: row.id,
    question: Object.assign(content, { tags, folder, reference, paused }),
    accepted: !!row.accepted,
    edited: !!row.edited,
    problem: row.problem ? (JSON.parse(row.problem) as ImportProblem) : null,
    relation: row.relation,
    questionId: row.questionId,
    versionId: row.versionId,
    ...origin,
  };
}

export const selectDrafts = async (db: Reader, where: Sql, limit: number): Promise<ImportDraft[]> =>
  (await db.all<DraftRow>(sql`SELECT * FROM draftQuestions WHERE ${where} ORDER BY id LIMIT ${limit}`)).map(
    draftOfRow,
  );

/** The drafts that match, in order, in batches small enough to leave the interface free. */
export async function* draftsInBatches(db: Reader, where: Sql): AsyncGenerator<ImportDraft[]> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const batch: ImportDraft[] = await selectDrafts(db, sql`id > ${after} AND ${where}`, 1_000);
    if (batch.length > 0) yield batch;
    after = batch.at(-1)?.id;
  }
}

/** What was read from an import's files, without the questions that they lack. */
export async function draftsOfFiles(db: Reader, importId: number): Promise<ImportDraft[]> {
  const drafts: ImportDraft[] = [];
  for await (const batch of draftsInBatches(db, sql`importId = ${importId} AND relation IS NOT 'gone'`))
    drafts.push(...batch);
  return drafts;
}
