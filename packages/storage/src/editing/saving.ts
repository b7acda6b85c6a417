// Loads a question for the editor, and saves its content, reference, tags and place together.
import { LIMITS, type QuestionEdit, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { copyQuestions } from '../library/copies';
import { checkPlace, listFolders } from '../library/folders';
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
  const { content, bankId, folderId, tagIds, versionId, reference } = question;
  if (!content) {
    const storedText = await db.value<string>(
      sql`SELECT content FROM questionVersions WHERE id = ${versionId}`,
    );
    return { ...question, edit: null, storedText };
  }
  const tags = await db.column<string>(
    sql`SELECT name FROM tags WHERE id IN ${listOf(tagIds)} AND deleted = 0 ORDER BY name COLLATE NOCASE`,
  );
  return { ...question, edit: { content, tags, reference, place: { bankId, folderId } }, storedText: null };
}

/** Adds the question when there is no `id`, and resolves to its id. A folder that has gone means the top level. */
export async function saveQuestion(
  tx: Transaction,
  id: number | undefined,
  edit: QuestionEdit,
): Promise<number> {
  const { content, tags } = edit;
  const { bankId, folderId } = edit.place;
  const folderIsThere = (await listFolders(tx, bankId)).some((folder) => folder.id === folderId);
  const place = { bankId, folderId: folderIsThere ? folderId : null };
  const reference = edit.reference.trim();
  if (reference.length > LIMITS.reference)
    throw new Refusal(`A reference can have at most ${LIMITS.reference} characters.`);
  if (id === undefined)
    return (await addQuestions(tx, place, [{ ...content, tags, reference }]))[0] as number;

  await rewriteQuestions(tx, [{ id, content }]);
  await tx.update('questions', sql`id = ${id}`, { reference });
  await moveQuestions(tx, { ids: [id] }, place);
  await setTags(tx, 'questionTags', id, await ensureTags(tx, await checkPlace(tx, place), tags));
  return id;
}

/** The copy comes right after its original. */
export async function duplicateQuestion(tx: Transaction, id: number): Promise<number> {
  const original = await readQuestion(tx, id);
  if (!original || original.deleted) throw new Refusal('That question has been deleted.');
  const copies = await copyQuestions(tx, { ids: [id] }, original);
  await reorderQuestions(tx, { ids: copies }, { after: id });
  return copies[0] as number;
}
