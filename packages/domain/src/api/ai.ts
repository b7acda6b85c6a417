// AI edit, AI grade and the tutor: paid calls that answer at once.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { answerSchema } from '../practice/answer';
import { questionContentSchema } from '../questions/content';
import { requestIdSchema } from './account';

export const AI_LIMITS = {
  tutorMessage: 4_000,
  /** Messages of a thread that are sent: the latest ones. */
  tutorHistory: 40,
  /** Photos attached to one answer. */
  answerImages: 10,
} as const;

const receiptSchema = z.object({
  /** True when the reply comes from the stand-in and not from a model. */
  sample: z.boolean(),
  creditsCharged: z.int(),
  balance: z.int(),
});
export type AiReceipt = z.infer<typeof receiptSchema>;

export const editPromptSchema = z
  .string()
  .trim()
  .min(1, 'Describe the change.')
  .max(LIMITS.editPrompt, `Use at most ${LIMITS.editPrompt.toLocaleString('en')} characters.`);

export const editRequestSchema = z.object({
  requestId: requestIdSchema,
  prompt: editPromptSchema,
  questions: z
    .array(z.object({ questionId: z.string().max(100), content: questionContentSchema }))
    .min(1, 'Choose at least one question.')
    .max(LIMITS.editedQuestions, `Choose at most ${LIMITS.editedQuestions} questions.`),
});
export type EditRequest = z.infer<typeof editRequestSchema>;

export const editReplySchema = receiptSchema.extend({
  /** Each `after` is a valid question, whose options keep their keys. One that is `before` again costs nothing. */
  diffs: z.array(
    z.object({ questionId: z.string(), before: questionContentSchema, after: questionContentSchema }),
  ),
  /** Questions for which the AI gave nothing usable. They cost nothing. */
  failedIds: z.array(z.string()),
  /** Why, if there are any. */
  failure: z.string().optional(),
});
export type EditReply = z.infer<typeof editReplySchema>;

/** Upload an answer's photos first. Images in the question are shown to the AI if they were uploaded too. */
const sentAnswerSchema = answerSchema.refine(
  ({ imageIds = [] }) => imageIds.length <= AI_LIMITS.answerImages,
  `The AI reads at most ${AI_LIMITS.answerImages} photos of one answer.`,
);

export const gradeRequestSchema = z.object({
  requestId: requestIdSchema,
  question: questionContentSchema,
  answer: sentAnswerSchema,
});
export type GradeRequest = z.infer<typeof gradeRequestSchema>;

export const gradeReplySchema = receiptSchema.extend({
  score: z.int().min(0).max(100),
  feedback: z.string(),
});
export type GradeReply = z.infer<typeof gradeReplySchema>;

export const tutorQuestionSchema = z
  .string()
  .trim()
  .min(1, 'Write a message.')
  .max(AI_LIMITS.tutorMessage, `Use at most ${AI_LIMITS.tutorMessage.toLocaleString('en')} characters.`);

export const tutorTurnSchema = z.object({
  role: z.enum(['user', 'tutor']),
  text: z.string().max(LIMITS.fieldLength),
});
export type TutorTurn = z.infer<typeof tutorTurnSchema>;

export const tutorRequestSchema = z.object({
  requestId: requestIdSchema,
  question: questionContentSchema,
  answer: sentAnswerSchema,
  /** The thread so far, oldest first. */
  history: z.array(tutorTurnSchema).max(AI_LIMITS.tutorHistory),
  message: tutorQuestionSchema,
});
export type TutorRequest = z.infer<typeof tutorRequestSchema>;

export const tutorReplySchema = receiptSchema.extend({ text: z.string() });
export type TutorReply = z.infer<typeof tutorReplySchema>;

/**
 * How a paid request stands, for an app that lost its reply or cancels it. `answered` has been paid for: it comes with
 * its reply, unless it is an import. `unknown` has not arrived, or failed and was refunded.
 */
export const requestStateSchema = z.object({
  status: z.enum(['unknown', 'working', 'answered', 'cancelled']),
  reply: z.union([editReplySchema, gradeReplySchema, tutorReplySchema]).optional(),
});
export type RequestState = z.infer<typeof requestStateSchema>;
