// Restores a backup through its records, so that it is a new change which sync carries to other devices.
import { Refusal } from '@aqb/domain';

import { type Backup, BACKUP_FOLDER, backupPath } from '../backup/catalogue';
import { isSoundCopy, withCopy } from '../backup/copies';
import { requireRoomFor } from '../core/free-space';
import { ignoreProgress } from '../core/progress';
import type { Database } from '../database/database';
import { asJob } from '../database/jobs';
import { migrate } from '../database/migrate';
import { pagesOf } from '../records/pages';
import { listTrashLabels } from '../trash/labels';
import { type RestoreAction, type Restored, restoreRecords } from './records';

/** It is read from a copy, as a backup of an older format must be brought up to date first. */
const WORKING_COPY = `${BACKUP_FOLDER}/restoring.part`;
const EVERYTHING = { kind: 'everything' } as const;

export const restoreBackup = (
  database: Database,
  backup: Backup,
  action: RestoreAction,
  onProgress = ignoreProgress,
): Promise<Restored> =>
  asJob(database, async () => {
    const { host } = database;
    if (!(await host.files.exists(backupPath(backup))) || !(await isSoundCopy(host, backupPath(backup)))) {
      throw new Refusal('That backup is damaged or gone, so nothing was restored. Try another.');
    }
    await requireRoomFor(host, backup.bytes);
    try {
      await host.databases.duplicate(backupPath(backup), WORKING_COPY);
      return await withCopy(host, WORKING_COPY, async (db, copy) => {
        await migrate(copy, host);
        const trashLabels = await listTrashLabels(db, EVERYTHING);
        return restoreRecords(
          database,
          { scope: 'everything', pages: (kinds) => pagesOf(db, EVERYTHING, kinds), trashLabels },
          action,
          onProgress,
        );
      });
    } finally {
      await host.files.remove(WORKING_COPY);
    }
  });
