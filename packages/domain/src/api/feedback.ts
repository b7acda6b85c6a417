// A learner's message to whoever runs the server.
import { z } from 'zod';

import { requestIdSchema } from './account';

const FEEDBACK_LENGTH = 5_000;

export const feedbackMessageSchema = z
  .string()
  .trim()
  .min(1, 'Write your feedback first.')
  .max(FEEDBACK_LENGTH, `Use at most ${FEEDBACK_LENGTH.toLocaleString('en')} characters.`);

export const feedbackRequestSchema = z.object({
  requestId: requestIdSchema,
  message: feedbackMessageSchema,
  /** Such as "ios 1.0.0". */
  appVersion: z.string().max(100),
});
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
