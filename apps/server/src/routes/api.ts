// The API: its plugins, and which routes need an account.
import { API_PATHS } from '@aqb/domain';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsync } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { ApiFailure } from '../failure';
import { findSessionUser } from '../services/auth/sessions';
import type { Backend } from '../services/backend';
import { accountRoutes } from './account';
import { aiRoutes } from './ai';
import { bearerToken, ERROR_REPLIES } from './context';
import { addDocs } from './docs';
import { mediaRoutes } from './media';
import { operatorRoutes } from './operator';
import { signInRoutes } from './sign-in/routes';
import { storeRoutes } from './store';
import { syncRoutes } from './sync';

const SIGNED_IN_ROUTES = [accountRoutes, aiRoutes, mediaRoutes, storeRoutes, syncRoutes];

interface ApiOptions {
  backend: Promise<Backend>;
  operatorToken: string;
}

/** Hooks on `onRequest` run before the body is read. */
const signedInRoutes: FastifyPluginAsync = async (app) => {
  app.addHook('onRequest', async (request) => {
    const userId = await findSessionUser(request.backend.db, bearerToken(request));
    if (!userId) throw new ApiFailure('signed_out', 'Sign in to continue.');
    request.userId = userId;
  });
  app.addHook('onRoute', (route) => {
    const response = { ...ERROR_REPLIES, ...(route.schema?.response as object) };
    route.schema = { ...route.schema, response, security: [{ session: [] }] };
  });
  for (const routes of SIGNED_IN_ROUTES) await app.register(routes);
};

export const apiRoutes: FastifyPluginAsync<ApiOptions> = async (app, { backend, operatorToken }) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  // Any origin may call, since the only credential is a token that the caller must already hold.
  await app.register(cors, { methods: ['GET', 'POST', 'DELETE'], maxAge: 86_400 });
  await app.register(rateLimit, { global: false });
  await addDocs(app);

  app.get(API_PATHS.health, { schema: { summary: 'Whether the server is up' } }, () => ({ status: 'ok' }));

  await app.register(async (api) => {
    api.decorateRequest('backend');
    api.decorateRequest('userId', '');
    api.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      request.backend = await backend;
    });
    await api.register(signInRoutes);
    await api.register(operatorRoutes, { token: operatorToken });
    await api.register(signedInRoutes);
  });
};
