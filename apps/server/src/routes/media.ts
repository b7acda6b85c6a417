// Uploading and fetching an account's files.
import { open } from 'node:fs/promises';

import {
  API_PATHS,
  LIMITS,
  MEDIA_TYPES,
  uploadExtension,
  uploadIdListSchema,
  uploadIdSchema,
  uploadQuerySchema,
  uploadReplySchema,
} from '@aqb/domain';
import multipart from '@fastify/multipart';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiFailure } from '../failure';
import { findUpload, missingUploads, storeUpload } from '../services/uploads';

const CONTENT_TYPES = new Map<string, string>(Object.entries(MEDIA_TYPES));

export const mediaRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1_000 },
  });

  app.post(
    API_PATHS.media,
    {
      schema: {
        summary: 'Upload one file, as a multipart form',
        querystring: uploadQuerySchema,
        response: { 200: uploadReplySchema },
      },
    },
    async (request) => {
      const part = await request.file();
      if (!part?.filename) throw new ApiFailure('bad_request', 'The form holds no named file.');
      const id = await storeUpload(request.backend, request.userId, part, request.query.purpose).finally(() =>
        // A client reads the refusal only once it has sent the rest.
        part.file.resume(),
      );
      return { id, url: `${API_PATHS.media}/${id}` };
    },
  );

  app.post(
    API_PATHS.missingMedia,
    {
      schema: {
        summary: 'Which of these files the server lacks',
        body: uploadIdListSchema,
        response: { 200: uploadIdListSchema },
      },
    },
    async ({ backend, userId, body }) => ({ ids: await missingUploads(backend.db, userId, body.ids) }),
  );

  app.get(
    `${API_PATHS.media}/:id`,
    { schema: { summary: 'Download one of your files', params: z.object({ id: uploadIdSchema }) } },
    async ({ backend, userId, params: { id } }, reply) => {
      const path = await findUpload(backend, userId, id);
      if (!path) throw new ApiFailure('not_found', 'The server has no such file.');
      const file = await open(path);
      return reply
        .type(CONTENT_TYPES.get(uploadExtension(id)) ?? 'application/octet-stream')
        .header('content-length', (await file.stat()).size)
        .header('content-disposition', 'attachment')
        .send(file.createReadStream());
    },
  );
};
