// Assembles the HTTP server and opens its port.
import type { AddressInfo } from 'node:net';

import { Refusal } from '@aqb/domain';
import Fastify, { type FastifyInstance } from 'fastify';

import type { Settings } from './config';
import { addSecurityHeaders } from './routes/security-headers';
import { webAppRoutes } from './routes/web-app';

export interface RunningServer {
  url: string;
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

export async function startServer(settings: Settings): Promise<RunningServer> {
  const app = Fastify({ logger: { level: 'warn' }, forceCloseConnections: true });
  await addSecurityHeaders(app);
  app.get('/health', () => ({ status: 'ok' }));
  await app.register(webAppRoutes, { folder: settings.WEB_DIR });
  const url = await listen(app, settings);
  return { url, close: () => app.close() };
}
