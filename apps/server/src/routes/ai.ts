// The four AI actions. Each takes credits first, and answers 402 when there are too few.
import {
  API_PATHS,
  editReplySchema,
  editRequestSchema,
  gradeReplySchema,
  gradeRequestSchema,
  importJobSchema,
  importRequestSchema,
  requestIdSchema,
  requestStateSchema,
  tutorReplySchema,
  tutorRequestSchema,
} from '@aqb/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { askTutor, gradeAnswer } from '../services/ai/coaching';
import { editQuestions } from '../services/ai/edit';
import { readImportJob, startImport } from '../services/ai/import-jobs';
import { cancelRequest, readRequest } from '../services/ai/requests';
import { atMost } from './context';

/** Room for pages of handwriting, or fifty long questions. */
const bodyLimit = 8 * 2 ** 20;
/** A failed call is free for the learner, and not for the server. */
const config = atMost(300, '1 minute');
const params = z.object({ id: requestIdSchema });

export const aiRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    API_PATHS.aiImport,
    {
      config: atMost(30, '1 minute'),
      schema: {
        summary: 'Start an import job',
        body: importRequestSchema,
        response: { 202: importJobSchema },
      },
    },
    async ({ backend, userId, body }, reply) =>
      reply.code(202).send(await startImport(backend, userId, body)),
  );

  app.get(
    `${API_PATHS.aiImport}/:id`,
    {
      schema: {
        summary: 'An import job, with its drafts once ready. Fetching them settles its charge',
        params,
        response: { 200: importJobSchema },
      },
    },
    ({ backend, userId, params }) => readImportJob(backend.db, { userId, id: params.id }),
  );

  app.post(
    API_PATHS.aiEdit,
    {
      bodyLimit,
      config,
      schema: {
        summary: 'Propose edits to questions',
        body: editRequestSchema,
        response: { 200: editReplySchema },
      },
    },
    ({ backend, userId, body }) => editQuestions(backend, userId, body),
  );

  app.post(
    API_PATHS.aiGrade,
    {
      bodyLimit,
      config,
      schema: { summary: 'Grade an answer', body: gradeRequestSchema, response: { 200: gradeReplySchema } },
    },
    ({ backend, userId, body }) => gradeAnswer(backend, userId, body),
  );

  app.post(
    API_PATHS.aiTutor,
    {
      bodyLimit,
      config,
      schema: {
        summary: "Get the tutor's next reply",
        body: tutorRequestSchema,
        response: { 200: tutorReplySchema },
      },
    },
    ({ backend, userId, body }) => askTutor(backend, userId, body),
  );

  const response = { 200: requestStateSchema };

  app.get(
    `${API_PATHS.aiRequests}/:id`,
    { schema: { summary: 'How a paid request stands, with its reply once it has one', params, response } },
    ({ backend, userId, params }) => readRequest(backend.db, userId, params.id),
  );

  app.delete(
    `${API_PATHS.aiRequests}/:id`,
    {
      config,
      schema: { summary: 'Stop a paid request and refund it, unless it has been answered', params, response },
    },
    ({ backend, userId, params }) => cancelRequest(backend, userId, params.id),
  );
};
