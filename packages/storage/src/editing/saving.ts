// Loads a question for the editor, and saves its content, tags and place together.
import { hasKeyChanged, type QuestionEdit, Refusal, tidyContent } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { copyQuestions } from '../library/copies';
import { checkPlace } from '../library/folders';
import { reorderQuestions } from '../library/ordering';
import { moveQuestions } from '../library/placement';
import { addQuestions, type Question, readQuestion, rewriteQuestions } from '../library/questions';
import { ensureTags, setTags } from '../library/tags';

export interface EditableQuestion extends Question {
  /** Null when the content cannot be read. */
  edit: QuestionEdit | null;
  /** Given only then: the text as it is stored, for the learner to rescue what they can. */
  storedText: string | null;
}

export async function readEditable(db: Reader, id: number): Promise<EditableQuestion | null> {
  const question = await readQuestion(db, id);
  if (!question) return null;
  const { content, bankId, folderId, tagIds, versionId } = question;
  if (!content) {
    const storedText = await db.value<string>(
      sql`SELECT content FROM questionVersions WHERE id = ${versionId}`,
    );
    return { ...question, edit: null, storedText };
  }
  const tags = await db.column<string>(
    sql`SELECT name FROM tags WHERE id IN ${listOf(tagIds)} AND deleted = 0 ORDER BY name COLLATE NOCASE`,
  );
  return { ...question, edit: { content, tags, place: { bankId, folderId } }, storedText: null };
}

/** Adds the question when there is no `id`. */
export async function saveQuestion(
  tx: Transaction,
  id: number | undefined,
  { content, tags, place }: QuestionEdit,
): Promise<{ id: number; keyChanged: boolean }> {
  if (id === undefined) {
    const [added] = await addQuestions(tx, place, [{ ...content, tags }]);
    return { id: added as number, keyChanged: false };
  }
  const before = (await readQuestion(tx, id))?.content;
  await rewriteQuestions(tx, [{ id, content }]);
  await moveQuestions(tx, { ids: [id] }, place);
  await setTags(tx, 'questionTags', id, await ensureTags(tx, await checkPlace(tx, place), tags));
  return { id, keyChanged: !!before && hasKeyChanged(before, tidyContent(content)) };
}

/** The copy comes right after its original. */
export async function duplicateQuestion(tx: Transaction, id: number): Promise<number> {
  const original = await readQuestion(tx, id);
  if (!original || original.deleted) throw new Refusal('That question has been deleted.');
  const copies = await copyQuestions(tx, { ids: [id] }, original);
  await reorderQuestions(tx, { ids: copies }, { after: id });
  return copies[0] as number;
}
