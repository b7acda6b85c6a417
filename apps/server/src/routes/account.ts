// The account, its password and ledger, signing out and feedback.
import {
  accountSchema,
  API_PATHS,
  feedbackRequestSchema,
  ledgerPageSchema,
  ledgerQuerySchema,
  passwordChangeSchema,
} from '@aqb/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { deleteAccount, readAccount } from '../services/accounts';
import { changePassword } from '../services/auth/credentials';
import { closeSession } from '../services/auth/sessions';
import { saveFeedback } from '../services/feedback';
import { readLedger } from '../services/ledger';
import { atMost, bearerToken, NO_CONTENT } from './context';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    API_PATHS.account,
    { schema: { summary: 'The account and its balance', response: { 200: accountSchema } } },
    ({ backend, userId }) => readAccount(backend.db, userId),
  );

  app.delete(
    API_PATHS.account,
    { schema: { summary: 'Delete the account and all that the server holds for it', response: NO_CONTENT } },
    async ({ backend, userId }, reply) => {
      await deleteAccount(backend, userId);
      return reply.code(204).send();
    },
  );

  app.post(
    API_PATHS.password,
    {
      config: atMost(20, '1 hour'),
      schema: {
        summary: 'Change the password, and end all other sessions',
        body: passwordChangeSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { backend, userId, body } = request;
      await changePassword(backend.db, { userId, token: bearerToken(request) }, body);
      return reply.code(204).send();
    },
  );

  app.get(
    API_PATHS.ledger,
    {
      schema: {
        summary: 'A page of the ledger',
        querystring: ledgerQuerySchema,
        response: { 200: ledgerPageSchema },
      },
    },
    ({ backend, userId, query }) => readLedger(backend.db, userId, query),
  );

  app.delete(
    API_PATHS.session,
    { schema: { summary: 'Sign out', response: NO_CONTENT } },
    async (request, reply) => {
      await closeSession(request.backend.db, bearerToken(request));
      return reply.code(204).send();
    },
  );

  app.post(
    API_PATHS.feedback,
    {
      config: atMost(20, '1 hour'),
      schema: { summary: 'Send feedback', body: feedbackRequestSchema, response: NO_CONTENT },
    },
    async ({ backend, userId, body }, reply) => {
      await saveFeedback(backend.db, userId, body);
      return reply.code(204).send();
    },
  );
};
