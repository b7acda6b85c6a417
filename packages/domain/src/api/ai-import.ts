// AI import: a job that turns an uploaded file into draft questions.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { looseQuestionSchema } from '../questions/content';
import { requestIdSchema } from './account';
import { importFileTypeSchema, uploadIdSchema } from './uploads';

export const importModeSchema = z.enum(['detect', 'generate']);
export type ImportMode = z.infer<typeof importModeSchema>;

/** `uploading` and `applied` happen on the device alone. */
export const importStatusSchema = z.enum(['queued', 'uploading', 'processing', 'ready', 'failed', 'applied']);
export type ImportStatus = z.infer<typeof importStatusSchema>;

export const importRequestSchema = z
  .object({
    /** Becomes the job's id. To try a failed job again, upload again and use a new one. */
    requestId: requestIdSchema,
    uploadId: uploadIdSchema,
    fileName: z.string().max(500),
    mode: importModeSchema,
    /** Ignored when detecting. */
    requestedCount: z.int().min(0).max(LIMITS.generatedQuestions),
    /** The pages to read, counted from 1. All of them, if left out. */
    pages: z.array(z.int().min(1).max(LIMITS.filePages)).min(1).max(LIMITS.filePages).optional(),
    /** The estimate that the learner saw. A job that would cost more is refused. */
    maxCredits: z.int().nonnegative(),
  })
  .refine(({ mode, requestedCount }) => mode === 'detect' || requestedCount > 0, {
    path: ['requestedCount'],
    message: `Ask for 1 to ${LIMITS.generatedQuestions} questions.`,
  });
export type ImportRequest = z.infer<typeof importRequestSchema>;

export const draftQuestionSchema = z.object({
  id: z.string(),
  importJobId: z.string(),
  /** Its pictures can be fetched from `/media` for as long as the job is kept. */
  payload: looseQuestionSchema,
  page: z.int().optional(),
  /** Why it cannot be saved as it is: the source gives no answer, say. It is then not accepted. */
  problem: z.string().optional(),
  /** The same as a code with its parameters. */
  cause: z.looseObject({ code: z.string() }).optional(),
  accepted: z.boolean(),
});
export type DraftQuestion = z.infer<typeof draftQuestionSchema>;
export type DraftContent = Pick<DraftQuestion, 'payload' | 'page' | 'problem' | 'cause'>;

/** The server's side of a job. Its workspace, bank and folder never leave the device. */
export const importJobSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  fileType: importFileTypeSchema,
  mode: importModeSchema,
  requestedCount: z.int(),
  status: importStatusSchema.exclude(['uploading', 'applied']),
  progress: z.number().min(0).max(1),
  /** What the job has cost after refunds: nothing, when it failed. */
  creditsCharged: z.int(),
  /** Why it failed or, when it is ready, why some pages were not read. */
  error: z.string().nullable(),
  /** They cost nothing. */
  unreadPages: z.array(z.int()),
  /** True when the drafts come from the stand-in and not from a model. */
  sample: z.boolean(),
  drafts: z.array(draftQuestionSchema),
  createdAt: z.iso.datetime(),
});
export type ImportJob = z.infer<typeof importJobSchema>;
