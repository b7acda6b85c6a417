// Sync between a learner's devices.
import {
  API_PATHS,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  SYNC_LIMITS,
} from '@aqb/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { holdPage } from '../services/sync/hold';
import { landPush } from '../services/sync/land';
import { pullPage } from '../services/sync/pull';
import { atMost } from './context';

/** The longest page, at UTF-8's three bytes a character. */
const BODY_LIMIT = 3 * (SYNC_LIMITS.pageLength + SYNC_LIMITS.recordLength);

export const syncRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = atMost(6_000, '1 minute');

  app.get(
    API_PATHS.syncPull,
    {
      config,
      schema: {
        summary: 'A page of the records pushed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async ({ backend, userId, query }, reply) =>
      // Fastify sends a string of a stated type as it is.
      reply.type('application/json').send((await pullPage(backend.db, userId, query.since)) as never),
  );

  app.post(
    API_PATHS.syncPush,
    {
      config,
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: 'Hold a page of records, or land the pages held',
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    ({ backend, userId, body }) =>
      body.step === 'hold'
        ? holdPage(backend, userId, body.pageId, body.entries)
        : landPush(backend, userId, body.since, body.pageIds),
  );
};
