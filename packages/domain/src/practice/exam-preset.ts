// A mock exam as it is set up: where its questions come from, how they are drawn, and how it is marked.
import { z } from 'zod';

import { questionTypeSchema } from '../questions/content';
import { practiceSourceSchema } from './source';

export const EXAM_LIMITS = { name: 60, questions: 1_000, minutes: 1_440, points: 1_000 } as const;

const wholeNumber = (most: number) => {
  const error = `Enter a whole number from 1 to ${most.toLocaleString('en')}.`;
  return z.int({ error }).min(1, error).max(most, error);
};
const upTo = (most: number) => {
  const error = `Enter a number from 0 to ${most.toLocaleString('en')}.`;
  return z.number({ error }).min(0, error).max(most, error);
};

/** So many questions from one folder with its subfolders, one tag or one type. */
const quotaSchema = z.object({
  folderId: z.int().optional(),
  tagId: z.int().optional(),
  type: questionTypeSchema.optional(),
  count: wholeNumber(EXAM_LIMITS.questions),
});
export type Quota = z.infer<typeof quotaSchema>;

export const totalOf = (quotas: readonly Quota[]): number =>
  quotas.reduce((sum, { count }) => sum + count, 0);

export const examDrawSchema = z.discriminatedUnion('by', [
  z.object({ by: z.literal('total'), count: wholeNumber(EXAM_LIMITS.questions) }),
  z.object({ by: z.enum(['folder', 'tag', 'type']), quotas: z.array(quotaSchema) }),
  /** One question from each folder below the source, at any depth, that holds some itself. */
  z.object({ by: z.literal('subfolder') }),
]);
export type ExamDraw = z.infer<typeof examDrawSchema>;

export const examRulesSchema = z.object({
  points: z.record(questionTypeSchema, upTo(EXAM_LIMITS.points)),
  /** Null for no limit. */
  minutes: wholeNumber(EXAM_LIMITS.minutes).nullable(),
  /** As a percentage of the points. */
  passMark: upTo(100),
  shuffleOptions: z.boolean(),
});
export type ExamRules = z.infer<typeof examRulesSchema>;

export const examPresetSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(EXAM_LIMITS.name, `Use at most ${EXAM_LIMITS.name} characters.`),
  source: practiceSourceSchema,
  draw: examDrawSchema
    .refine((draw) => !('quotas' in draw) || draw.quotas.length > 0, 'Enter a number for at least one row.')
    .refine(
      (draw) => !('quotas' in draw) || totalOf(draw.quotas) <= EXAM_LIMITS.questions,
      `An exam can have at most ${EXAM_LIMITS.questions.toLocaleString('en')} questions.`,
    ),
  rules: examRulesSchema.refine(({ points }) => Object.values(points).some((each) => each > 0), {
    path: ['points'],
    error: 'Give at least one type some points.',
  }),
});
export type ExamPreset = z.infer<typeof examPresetSchema>;

/** What a run keeps of its preset, so that editing the preset changes no result. */
export const examTermsSchema = examRulesSchema.extend({
  /** From hand-in: the points that there were to win, and the time that was used if there was a limit. */
  possible: z.number().optional(),
  seconds: z.number().optional(),
});
export type ExamTerms = z.infer<typeof examTermsSchema>;
