// Serves the web build, with the app's page standing in for every address that the app routes itself.
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';

/** Expo puts a hash of the content in the names of bundles and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}(?:@\d+x)?\./;

const wantsPage = ({ method, headers }: FastifyRequest) =>
  ['GET', 'HEAD'].includes(method) && Boolean(headers.accept?.includes('text/html'));

export const webAppRoutes: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  // A browser keeps data for each origin, so a second name for this computer would look like lost banks.
  app.addHook('onRequest', async (request, reply) => {
    if (request.hostname === '127.0.0.1') {
      return reply.redirect(`http://localhost:${request.port ?? 80}${request.url}`);
    }
  });

  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.setNotFoundHandler((request, reply) =>
    wantsPage(request)
      ? reply.sendFile('index.html')
      : reply.code(404).send({ code: 'not_found', message: 'There is nothing at this address.' }),
  );
};
