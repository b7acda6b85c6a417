// Restores a backup through its records, so that it is a new change which sync carries to other devices.
import { Refusal } from '@aqb/domain';

import { pagesOf } from '../records/pages';
import { type Restored, type RestoreMode, restoreRecords, stagePages } from './records';
import { asJob } from '../database/jobs';
import { requireRoomFor } from '../core/free-space';
import { ignoreProgress, type OnProgress } from '../core/progress';
import { migrate } from '../database/migrate';
import type { Database } from '../database/database';
import { type Backup, BACKUP_FOLDER, backupPath } from '../backup/catalogue';
import { isSoundCopy, withCopy } from '../backup/copies';

const WORKING_COPY = `${BACKUP_FOLDER}/restoring.part`;

/** It is read from a copy, as a backup of an older format must be brought up to date first. */
async function stageBackup(database: Database, backup: Backup, onProgress: OnProgress): Promise<void> {
  const { host } = database;
  try {
    await host.databases.duplicate(backupPath(backup), WORKING_COPY);
    await withCopy(host, WORKING_COPY, async (db, copy) => {
      await migrate(copy, host);
      await stagePages(database, pagesOf(db, { kind: 'everything' }), onProgress);
    });
  } finally {
    await host.files.remove(WORKING_COPY);
  }
}

export const restoreBackup = (
  database: Database,
  backup: Backup,
  mode: RestoreMode,
  onProgress = ignoreProgress,
): Promise<Restored> =>
  asJob(database, async () => {
    const { host } = database;
    if (!(await host.files.exists(backupPath(backup))) || !(await isSoundCopy(host, backupPath(backup)))) {
      throw new Refusal('That backup is damaged or gone, so nothing was restored. Try another.');
    }
    await requireRoomFor(host, backup.bytes);
    const prepare = (onPrepared: OnProgress) => stageBackup(database, backup, onPrepared);
    return restoreRecords(database, { mode, scope: 'everything', prepare }, onProgress);
  });
