// Opens the database, chooses the model provider and starts the background work.
import type { FastifyBaseLogger } from 'fastify';
import { PgBoss } from 'pg-boss';

import type { Settings } from '../config';
import { connect } from '../db/connect';
import { FileStore } from '../providers/file-store';
import { configuredModel } from '../providers/model/configured-model';
import { StandIn } from '../providers/model/stand-in';
import type { Backend } from './backend';
import { startBackgroundWork } from './background';

export async function openBackend(
  settings: Settings,
  log: FastifyBaseLogger,
): Promise<Backend & { close(): Promise<void> }> {
  const { db, queueOptions, close } = await connect(settings);
  const checkSeconds = Math.ceil(settings.TAKEOVER_SECONDS / 5);
  const backend: Backend = {
    settings,
    db,
    log,
    files: new FileStore(settings.MEDIA_DIR),
    model: (await configuredModel(settings)) ?? new StandIn(settings),
    queue: new PgBoss({
      ...queueOptions,
      superviseIntervalSeconds: checkSeconds,
      monitorIntervalSeconds: checkSeconds,
    }),
  };
  const stopBackgroundWork = await startBackgroundWork(backend);
  return { ...backend, close: () => stopBackgroundWork().finally(close) };
}
