// All that the editor changes about a question, and how an unsaved draft meets changes made elsewhere.
import { z } from 'zod';

import { tagKey } from '../names';
import { questionContentSchema } from './content';
import { isSameContent } from './editing';

const questionEditSchema = z.object({
  content: questionContentSchema,
  tags: z.array(z.string()),
  place: z.object({ bankId: z.number().int(), folderId: z.number().int().nullable() }),
});
export type QuestionEdit = z.infer<typeof questionEditSchema>;

/** `base` is how the question stood when the learner began. */
export const editDraftSchema = z.object({ base: questionEditSchema, edit: questionEditSchema });
export type EditDraft = z.infer<typeof editDraftSchema>;

const isSamePlace = ({ place: a }: QuestionEdit, { place: b }: QuestionEdit) =>
  a.bankId === b.bankId && a.folderId === b.folderId;

const tagsMissingFrom = (tags: readonly string[], others: readonly string[]) =>
  tags.filter((tag) => !others.map(tagKey).includes(tagKey(tag)));

export const isSameEdit = (a: QuestionEdit, b: QuestionEdit): boolean =>
  isSameContent(a.content, b.content) &&
  isSamePlace(a, b) &&
  tagsMissingFrom(a.tags, b.tags).length + tagsMissingFrom(b.tags, a.tags).length === 0;

/** The draft's own changes on top of `saved`, so that an old draft does not take back a later move or tag. */
export function rebaseDraft({ base, edit }: EditDraft, saved: QuestionEdit): EditDraft {
  const untouched = JSON.stringify(edit.content) === JSON.stringify(base.content);
  const kept = tagsMissingFrom(edit.tags, tagsMissingFrom(base.tags, saved.tags));
  const gained = tagsMissingFrom(saved.tags, [...base.tags, ...edit.tags]);
  return {
    // Content that was changed on both sides keeps its old base, which is how the editor knows to warn.
    base: { ...saved, content: untouched ? saved.content : base.content },
    edit: {
      content: untouched ? saved.content : edit.content,
      tags: [...kept, ...gained],
      place: isSamePlace(edit, base) ? saved.place : edit.place,
    },
  };
}
