// The sign-in page, and the exchange of its code for a session.
import {
  API_ERROR_STATUS,
  API_PATHS,
  OAUTH_CLIENT_ID,
  parseOrRefuse,
  PHONE_REDIRECT_URI,
  sessionReplySchema,
  sessionRequestSchema,
} from '@aqb/domain';
import formbody from '@fastify/formbody';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiFailure } from '../../failure';
import { credentialsSchema, signIn, signUp } from '../../services/auth/credentials';
import { issueCode, openSession } from '../../services/auth/sessions';
import { ERROR_REPLIES } from '../context';
import { errorBody } from '../errors';
import { CALLBACK_PAGE, pagePolicy, problemPage, signInPage } from './pages';

const authorizationSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]{1,500}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

const formSchema = z.object({
  email: z.string(),
  password: z.string(),
  intent: z.enum(['sign-in', 'sign-up']),
});

const HTML = 'text/html; charset=utf-8';
const PER_ADDRESS = { rateLimit: { max: 60, timeWindow: '1 minute' } };

/** A code goes only to the phone app, or to the web app here or on an origin that the operator has named. */
function vetRedirect({ protocol, host, backend }: FastifyRequest, redirectUri: string): void {
  const origins = [`${protocol}://${host}`, ...backend.settings.APP_ORIGINS];
  const allowed = [PHONE_REDIRECT_URI, ...origins.map((origin) => origin + API_PATHS.signInCallback)];
  if (allowed.includes(redirectUri)) return;
  throw new ApiFailure(
    'forbidden',
    "This server does not sign in the app at that address. Open the app at this server's own address, " +
      'or ask its operator to add yours to APP_ORIGINS.',
  );
}

const pageRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(formbody, { bodyLimit: 16_384 });
  app.addHook('onRequest', async ({ backend }, reply) => {
    const targets = [new URL(PHONE_REDIRECT_URI).protocol, ...backend.settings.APP_ORIGINS];
    reply.header('content-security-policy', pagePolicy(targets));
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { code, message } = errorBody(error);
    if (code === 'server_error') request.log.error({ err: error }, 'Sign-in failed');
    reply.code(API_ERROR_STATUS[code]).type(HTML);
    if (code === 'bad_request') return problemPage('This link is incomplete. Start signing in from the app.');
    if (code === 'forbidden') return problemPage(message);
    return signInPage(formSchema.safeParse(request.body).data?.email, message);
  });

  app.get(
    API_PATHS.signInPage,
    { schema: { summary: 'The sign-in page (OAuth code flow with PKCE)', querystring: authorizationSchema } },
    (request, reply) => {
      vetRedirect(request, request.query.redirect_uri);
      return reply.type(HTML).send(signInPage());
    },
  );

  app.post(
    API_PATHS.signInPage,
    { config: PER_ADDRESS, schema: { hide: true, querystring: authorizationSchema, body: formSchema } },
    async (request, reply) => {
      const { backend, query, body } = request;
      vetRedirect(request, query.redirect_uri);
      const enter = body.intent === 'sign-up' ? signUp : signIn;
      const userId = await enter(backend.db, parseOrRefuse(credentialsSchema, body));
      return reply.redirect(await issueCode(backend.db, userId, query), 303);
    },
  );

  app.get(API_PATHS.signInCallback, { schema: { hide: true } }, (_, reply) =>
    reply.type(HTML).send(CALLBACK_PAGE),
  );
};

export const signInRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(pageRoutes);

  app.post(
    API_PATHS.session,
    {
      config: PER_ADDRESS,
      schema: {
        summary: "Trade the sign-in page's code for a session token",
        body: sessionRequestSchema,
        response: { ...ERROR_REPLIES, 200: sessionReplySchema },
      },
    },
    ({ backend, body }) => openSession(backend.db, body),
  );
};
