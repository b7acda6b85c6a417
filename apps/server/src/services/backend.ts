// Everything that the services work with.
import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';

import type { Settings } from '../config';
import type { Db } from '../db/database';
import type { FileStore } from '../providers/file-store';

export interface Backend {
  settings: Settings;
  db: Db;
  files: FileStore;
  queue: PgBoss;
  log: FastifyBaseLogger;
}
