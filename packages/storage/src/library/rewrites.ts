// Changes the text of many questions: previewed edits, find and replace, and additions to every stem.
import {
  type QuestionContent,
  questionProblems,
  type QuestionSelection,
  Refusal,
  type Replacement,
  replacer,
  summarizeRichText,
  tidyContent,
} from '@aqb/domain';

import type { Reader } from '../core/reader';
import { inBatches, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { decodeContent } from '../codecs/content';
import { rewriteQuestions } from './questions';
import { selectedIds, selectionCondition } from './selection';

/** A change that the learner has yet to accept. */
export interface ProposedEdit {
  id: number;
  /** The version that `before` came from. */
  versionId: number;
  before: QuestionContent;
  after: QuestionContent;
  /** Why `after` could not be saved. */
  problem?: string;
}

/** The readable ones among these questions, in their order and a batch at a time. */
export async function* readContents(db: Reader, ids: readonly number[]) {
  for (const batch of inBatches(ids)) {
    const rows = await db.all<{ id: number; versionId: number; content: string }>(sql`
      SELECT questions.id, versionId, content FROM json_each(${JSON.stringify(batch)}) AS wanted
      CROSS JOIN questions ON questions.id = wanted.value
      JOIN questionVersions ON questionVersions.id = versionId ORDER BY wanted.key`);
    yield rows.flatMap((row) => {
      const content = decodeContent(row.content);
      return content ? { ...row, content } : [];
    });
  }
}

async function propose(
  db: Reader,
  selection: QuestionSelection,
  edit: (content: QuestionContent) => QuestionContent | null,
): Promise<ProposedEdit[]> {
  const edits: ProposedEdit[] = [];
  for await (const batch of readContents(db, await selectedIds(db, selection))) {
    for (const { id, versionId, content: before } of batch) {
      const after = edit(before);
      if (after)
        edits.push({
          id,
          versionId,
          before,
          after,
          problem: questionProblems(tidyContent(after))[0]?.message,
        });
    }
  }
  return edits;
}

export const previewReplacement = (
  db: Reader,
  selection: QuestionSelection,
  replacement: Replacement,
): Promise<ProposedEdit[]> => propose(db, selection, replacer(replacement));

/** Saves accepted edits, but skips a question that was changed or deleted since its preview. */
export async function applyEdits(
  tx: Transaction,
  edits: readonly Pick<ProposedEdit, 'id' | 'versionId' | 'after'>[],
): Promise<{ applied: number[]; skipped: number[] }> {
  const current = new Set(
    await tx.json<number[]>(sql`
      SELECT json_group_array(versionId) FROM questions WHERE ${selectionCondition({ ids: edits.map(({ id }) => id) })}`),
  );
  const fresh = edits.filter(({ versionId }) => current.has(versionId));
  return {
    applied: await rewriteQuestions(
      tx,
      fresh.map(({ id, after }) => ({ id, content: after })),
    ),
    skipped: edits.filter(({ versionId }) => !current.has(versionId)).map(({ id }) => id),
  };
}

/** Puts a passage or an image, as a paragraph of its own, in every stem. Resolves to how many changed. */
export async function addToStems(
  tx: Transaction,
  selection: QuestionSelection,
  markdown: string,
  side: 'before' | 'after',
): Promise<number> {
  const passage = markdown.trim();
  if (passage === '') throw new Refusal('Write a passage or add an image.');
  const edits = await propose(tx, selection, (content) => ({
    ...content,
    stem: (side === 'before' ? [passage, content.stem] : [content.stem, passage]).join('\n\n'),
  }));
  const spoiled = edits.find(({ problem }) => problem);
  if (spoiled) {
    throw new Refusal(
      `This cannot be added to “${summarizeRichText(spoiled.before.stem, 40)}”. ${spoiled.problem}`,
    );
  }
  return (await applyEdits(tx, edits)).applied.length;
}
