// Previews of AI edits. They have been paid for, so each is kept with its bank until it is accepted or discarded.
import { questionContentSchema, type QuestionSelection } from '@aqb/domain';
import { z } from 'zod';

import { readDraft, saveDraft } from '../core/drafts';
import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { selectionCondition } from '../library/selection';

const previewSchema = z.object({
  prompt: z.string(),
  sample: z.boolean(),
  edits: z.array(
    z.object({
      id: z.number(),
      versionId: z.number(),
      before: questionContentSchema,
      after: questionContentSchema,
    }),
  ),
  /** The ids of the edits that the learner has unticked. */
  declined: z.array(z.number()).default([]),
  /** The stems of the questions that got no usable edit, and why. They cost nothing. */
  unedited: z.array(z.string()).default([]),
  failure: z.string().optional(),
});

/** `key` is that of the draft which holds it. */
export type EditPreview = z.infer<typeof previewSchema> & { key: string };

export const editPreviewKey = (bankId: number, requestId: string): string => `ai-edit:${bankId}:${requestId}`;

export const saveEditPreview = (tx: Transaction, { key, ...preview }: EditPreview): Promise<void> =>
  saveDraft(tx, key, preview);

/** There is a second only when an edit was cancelled too late. */
export async function listEditPreviews(db: Reader, bankId: number): Promise<EditPreview[]> {
  const previews: EditPreview[] = [];
  const keys = sql`SELECT key FROM drafts WHERE key GLOB ${editPreviewKey(bankId, '*')} ORDER BY key`;
  for (const key of await db.column<string>(keys)) {
    const { data } = previewSchema.safeParse(await readDraft(db, key));
    if (data) previews.push({ ...data, key });
  }
  return previews;
}

/** The bank that an edit of these questions belongs to. Undefined when they are in none, or in several. */
export function editedBank(db: Reader, selection: QuestionSelection) {
  const shown = 'filter' in selection ? selection.filter.bankId : undefined;
  const id =
    shown ??
    sql`(SELECT min(bankId) FROM questions WHERE ${selectionCondition(selection)} HAVING min(bankId) = max(bankId))`;
  return db.first<{ id: number; name: string }>(sql`SELECT id, name FROM banks WHERE id = ${id}`);
}
