// Everything that the services work with.
import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';

import type { Settings } from '../config';
import type { Db } from '../db/database';
import type { FileStore } from '../providers/file-store';
import type { StudyModel } from '../providers/model/types';

export interface Backend {
  settings: Settings;
  db: Db;
  files: FileStore;
  model: StudyModel;
  queue: PgBoss;
  log: FastifyBaseLogger;
}
