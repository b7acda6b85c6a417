// Runs an operator's command for whoever holds this server's pass.
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { ApiFailure } from '../failure';
import { OPERATOR_PATH } from '../operator-pass';
import { operatorTaskSchema, runOperatorTask } from '../services/operator';
import { sha256 } from '../services/secrets';
import { bearerToken } from './context';

export const operatorRoutes: FastifyPluginAsyncZod<{ token: string }> = async (app, { token }) => {
  app.addHook('onRequest', async (request) => {
    // Comparing hashes keeps the time taken from saying anything about the token.
    if (sha256(bearerToken(request)) !== sha256(token))
      throw new ApiFailure('signed_out', 'For the operator only.');
  });
  app.post(OPERATOR_PATH, { schema: { hide: true, body: operatorTaskSchema } }, ({ backend, body }) =>
    runOperatorTask(backend.db, body),
  );
};
