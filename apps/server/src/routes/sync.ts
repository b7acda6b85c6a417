// Sync between a learner's devices.
import {
  API_PATHS,
  OUTDATED_MESSAGES,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  RECORD_FORMAT,
  SYNC_LIMITS,
  syncQuerySchema,
  wantedMediaReplySchema,
  wantedMediaRequestSchema,
} from '@aqb/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { ApiFailure } from '../failure';
import { commitPush } from '../services/sync/commit';
import { holdPage } from '../services/sync/hold';
import { wantedMedia } from '../services/sync/media';
import { finishCommitted } from '../services/sync/pages';
import { pullPage } from '../services/sync/pull';
import { atMost } from './context';

/** The longest page, at UTF-8's three bytes a character. */
const BODY_LIMIT = 3 * (SYNC_LIMITS.pageLength + SYNC_LIMITS.recordLength);

export const syncRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = atMost(6_000, '1 minute');

  // Before the body is checked, as a newer app may send kinds of record that this server has never heard of.
  app.addHook('preValidation', async ({ query }) => {
    if ((syncQuerySchema.safeParse(query).data?.format ?? 1) > RECORD_FORMAT)
      throw new ApiFailure('conflict', OUTDATED_MESSAGES.server);
  });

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
      reply
        .type('application/json')
        .send((await pullPage(backend, userId, query.format, query.since)) as never),
  );

  app.post(
    API_PATHS.syncPush,
    {
      config,
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: 'Hold a page of records, or commit the pages held',
        querystring: syncQuerySchema,
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    ({ backend, userId, query, body }) =>
      body.step === 'hold'
        ? holdPage(backend, userId, body.pageId, body.entries)
        : commitPush(backend, userId, { ...body, format: query.format }),
  );

  app.post(
    API_PATHS.syncMedia,
    {
      config,
      schema: {
        summary: 'Which of these files your records name and the server lacks, and the room that is left',
        body: wantedMediaRequestSchema,
        response: { 200: wantedMediaReplySchema },
      },
    },
    ({ backend, userId, body }) =>
      finishCommitted(backend, userId).then(() => wantedMedia(backend, userId, body.ids)),
  );
};
