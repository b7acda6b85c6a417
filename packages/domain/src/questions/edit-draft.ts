// All that the editor changes about a question, and how an unsaved draft meets changes made elsewhere.
import { z } from 'zod';

import { tagKey } from '../names';
import { questionContentSchema } from './content';
import { isSameContent } from './editing';

const questionEditSchema = z.object({
  content: questionContentSchema,
  tags: z.array(z.string()),
  /** A draft of release 1.1 has none. */
  reference: z.string().default(''),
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
  a.reference.trim() === b.reference.trim() &&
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
      reference: edit.reference === base.reference ? saved.reference : edit.reference,
      place: isSamePlace(edit, base) || !isSamePlace(saved, base) ? saved.place : edit.place,
    },
  };
}

/** A new question goes where the learner is now, unless they chose its folder themselves. */
export const relocateDraft = ({ base, edit }: EditDraft, { place }: QuestionEdit): EditDraft =>
  isSamePlace(edit, base) ? { base: { ...base, place }, edit: { ...edit, place } } : { base, edit };
