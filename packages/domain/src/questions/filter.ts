// Which questions a list, a bulk action or a practice run is about.
import { z } from 'zod';

import { questionSourceSchema, questionTypeSchema } from './content';

const ids = z.array(z.number().int());

/** Every part that is given must hold. Ids are the device's own. */
export const questionFilterSchema = z
  .object({
    bankId: z.number().int(),
    /** Includes its subfolders. */
    folderId: z.number().int(),
    tagIds: ids,
    /** Whether a question needs any of `tagIds`, which is the default, or all of them. */
    tagMatch: z.enum(['any', 'all']),
    excludedTagIds: ids,
    untagged: z.boolean(),
    /** Words, "a phrase" and -word. */
    search: z.string(),
    types: z.array(questionTypeSchema),
    sources: z.array(questionSourceSchema),
    /** `none` is never practised. */
    lastResults: z.array(z.enum(['none', 'right', 'partial', 'wrong'])),
    /** Any of these. A known question has been practised and is not in the Wrong set. */
    statuses: z.array(z.enum(['unseen', 'wrong', 'known'])),
    favorite: z.boolean(),
    paused: z.boolean(),
    inWrongSet: z.boolean(),
  })
  .partial()
  .extend({ workspaceId: z.number().int() });
export type QuestionFilter = z.infer<typeof questionFilterSchema>;

/** Questions picked one by one, or all that match a filter, loaded or not. */
export type QuestionSelection =
  { ids: readonly number[] } | { filter: QuestionFilter; except?: readonly number[] };

export type QuestionSort = 'position' | 'reference' | 'newest' | 'edited' | 'missed';

/** A list of questions as the learner has narrowed and ordered it. */
export interface QuestionListing {
  filter: QuestionFilter;
  sort: QuestionSort;
}
