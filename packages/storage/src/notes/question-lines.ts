// A question's notes as they show under its explanation, where a line can be added without opening one.
import { escapePlainText } from '@aqb/domain';

import type { Reader } from '../core/reader';
import type { Transaction } from '../core/transaction';
import { createLinkedNote } from './links';
import { listNotes, type NoteSummary } from './list';
import { editableNote, readNote } from './notes';
import { saveNoteText } from './text';

export interface QuestionNote extends NoteSummary {
  /** The text of a rich note on this question alone. Null for any other. */
  markdown: string | null;
}

/** Last edited first. */
export async function listQuestionNotes(
  db: Reader,
  workspaceId: number,
  questionId: number,
): Promise<QuestionNote[]> {
  const notes: QuestionNote[] = [];
  for (const note of await listNotes(db, { workspaceId, questionId })) {
    const isOwn = note.kind === 'rich' && note.linkCount === 1 && !note.conflicted;
    notes.push({ ...note, markdown: isOwn ? ((await readNote(db, note.id))?.markdown ?? null) : null });
  }
  return notes;
}

/** Adds to the question's own rich note, or starts one. A note that other questions share is left alone. */
export async function addNoteLine(
  tx: Transaction,
  workspaceId: number,
  questionId: number,
  line: string,
): Promise<void> {
  const own = (await listQuestionNotes(tx, workspaceId, questionId)).find(
    ({ markdown }) => markdown !== null,
  );
  const id = own?.id ?? (await createLinkedNote(tx, questionId, 'rich'));
  const { title, markdown } = await editableNote(tx, id);
  const longer = [markdown.trimEnd(), escapePlainText(line.trim())].filter(Boolean).join('\n\n');
  await saveNoteText(tx, id, { base: { title, markdown }, text: { title, markdown: longer } });
}
