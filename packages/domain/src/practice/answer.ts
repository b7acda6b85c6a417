// What a learner hands in, and the grade that it gets.
import { z } from 'zod';

import { strokeSchema } from '../ink';
import { mediaIdSchema } from '../media';

/** Only the parts that were used are present. */
export const answerSchema = z
  .object({
    selectedKeys: z.array(z.string()),
    blankAnswers: z.array(z.string()),
    typedAnswer: z.string(),
    inkStrokes: z.array(strokeSchema),
    imageIds: z.array(mediaIdSchema),
  })
  .partial();
export type Answer = z.infer<typeof answerSchema>;

export const verdictSchema = z.enum(['right', 'partial', 'wrong', 'ungraded']);
export type Verdict = z.infer<typeof verdictSchema>;

export const gradeSchema = z.object({
  verdict: verdictSchema,
  score: z.number().min(0).max(100),
  gradedBy: z.enum(['local', 'ai', 'self']),
});
export type Grade = z.infer<typeof gradeSchema>;
