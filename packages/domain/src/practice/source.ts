// Where a practice run takes its questions from, and which attempts History shows.
import { z } from 'zod';

import { questionFilterSchema } from '../questions/filter';
import { verdictSchema } from './answer';

/** Days are the learner's dates, as `2027-01-31`, and both ends count. */
const attemptFilterSchema = z
  .object({ verdict: verdictSchema, from: z.iso.date(), to: z.iso.date() })
  .partial();
export type AttemptFilter = z.infer<typeof attemptFilterSchema>;

export interface HistoryFilter extends AttemptFilter {
  workspaceId: number;
  bankId?: number;
}

/** With `answered`, only questions that have such an attempt. */
export const practiceSourceSchema = questionFilterSchema.extend({ answered: attemptFilterSchema.optional() });
export type PracticeSource = z.infer<typeof practiceSourceSchema>;

const isUnset = (value: unknown) =>
  value === false || value === '' || (Array.isArray(value) && value.length === 0);

/** The same text for sources that ask for the same thing, however they were put together. */
export function sourceKey(source: PracticeSource): string {
  const tagMatch = source.tagMatch === 'all' && (source.tagIds?.length ?? 0) > 1 ? 'all' : undefined;
  return JSON.stringify(practiceSourceSchema.parse({ ...source, tagMatch }), (_, value: unknown) => {
    if (isUnset(value)) return undefined;
    return Array.isArray(value) ? [...value].sort() : value;
  });
}
