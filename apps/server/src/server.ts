// Assembles the HTTP server and opens its port.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { Refusal } from '@aqb/domain';
import Fastify, { type FastifyInstance } from 'fastify';

import type { Settings } from './config';
import { leavePass, withdrawPass } from './operator-pass';
import { apiRoutes } from './routes/api';
import { describeError, sendError } from './routes/errors';
import { addSecurityHeaders } from './routes/security-headers';
import { webAppRoutes } from './routes/web-app';
import type { Backend } from './services/backend';
import { randomToken } from './services/secrets';

export interface RunningServer {
  url: string;
  /** Resolves when the database is open. */
  backend: Promise<Backend>;
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, { HOST, PORT }: Settings): Promise<string> {
  try {
    // Given "localhost", Fastify is content with one of its two addresses, which would hide a busy port.
    await app.listen({ host: HOST === 'localhost' ? '127.0.0.1' : HOST, port: PORT });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Refusal(
      `Port ${PORT} is in use. If Ai Question Bank is already running, open http://localhost:${PORT}. ` +
        'Otherwise stop the program that holds the port. You can also set PORT, but a browser keeps ' +
        'separate banks and notes for each port.',
    );
  }
  const { address, family, port } = app.server.address() as AddressInfo;
  if (['127.0.0.1', '::1', '0.0.0.0', '::'].includes(address)) return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Resolves once the web app is served. The database opens afterwards, and API requests wait for it. */
export async function startServer(
  settings: Settings,
  logStream?: { write(line: string): void },
): Promise<RunningServer> {
  const app = Fastify({
    logger: { level: 'warn', stream: logStream, serializers: { err: describeError } },
    trustProxy: settings.TRUST_PROXY ?? false,
    requestTimeout: 30 * 60_000,
    forceCloseConnections: true,
  });
  const operatorToken = randomToken();

  // Nothing touches the data folder until the port is ours.
  const backend = once(app.server, 'listening').then(async () => {
    const { openBackend } = await import('./services/open-backend');
    return openBackend(settings, app.log);
  });
  // A port that cannot be opened is reported by `listen`.
  backend.catch(() => {});

  await addSecurityHeaders(app);
  app.setErrorHandler(sendError);
  await app.register(apiRoutes, { backend, operatorToken });
  await app.register(webAppRoutes, { folder: settings.WEB_DIR });
  const url = await listen(app, settings);

  const sharesDatabase = settings.DATABASE_URL !== undefined;
  const ready = backend.then(async (opened) => {
    if (!sharesDatabase) await leavePass(settings.DATA_DIR, url, operatorToken);
    return opened;
  });
  return {
    url,
    backend: ready,
    async close() {
      await app.close();
      const opened = await ready.catch(() => undefined);
      if (opened && !sharesDatabase) await withdrawPass(settings.DATA_DIR);
      await opened?.close();
    },
  };
}
