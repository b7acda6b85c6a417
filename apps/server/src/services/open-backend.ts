// Opens the database and starts the background work.
import type { FastifyBaseLogger } from 'fastify';
import { PgBoss } from 'pg-boss';

import type { Settings } from '../config';
import { connect } from '../db/connect';
import { FileStore } from '../providers/file-store';
import type { Backend } from './backend';

export interface OpenBackend extends Backend {
  close(): Promise<void>;
}

export async function openBackend(settings: Settings, log: FastifyBaseLogger): Promise<OpenBackend> {
  const connection = await connect(settings);
  const queue = new PgBoss(connection.queueOptions);
  queue.on('error', (error) => log.error(error));
  await queue.start();
  const backend: Backend = {
    settings,
    db: connection.db,
    files: new FileStore(settings.MEDIA_DIR),
    queue,
    log,
  };
  return {
    ...backend,
    async close() {
      await queue.stop({ graceful: false });
      await connection.close();
    },
  };
}
