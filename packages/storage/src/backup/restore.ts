// Restores a backup through its records, so that it is a new change which sync carries to other devices.
import { Refusal } from '@aqb/domain';

import { pagesOf } from '../archive/pages';
import { type Restored, type RestoreMode, restoreRecords, stagePages } from '../archive/restoring';
import { asChore, ignoreProgress, type OnProgress, requireRoomFor } from '../core/chores';
import { migrate } from '../schema/migrations';
import type { Store } from '../store';
import { type Backup, BACKUP_FOLDER, backupPath } from './catalogue';
import { isSoundCopy, withCopy } from './copies';

const WORKING_COPY = `${BACKUP_FOLDER}/restoring.part`;

/** It is read from a copy, as a backup of an older format must be brought up to date first. */
async function stageBackup(store: Store, backup: Backup, onProgress: OnProgress): Promise<void> {
  const { host } = store;
  try {
    await host.databases.duplicate(backupPath(backup), WORKING_COPY);
    await withCopy(host, WORKING_COPY, async (db, copy) => {
      await migrate(copy);
      await stagePages(store, pagesOf(db, { kind: 'everything' }), onProgress);
    });
  } finally {
    await host.files.remove(WORKING_COPY);
  }
}

export const restoreBackup = (
  store: Store,
  backup: Backup,
  mode: RestoreMode,
  onProgress = ignoreProgress,
): Promise<Restored> =>
  asChore(store, async () => {
    const { host } = store;
    if (!(await host.files.exists(backupPath(backup))) || !(await isSoundCopy(host, backupPath(backup)))) {
      throw new Refusal('That backup is damaged or gone, so nothing was restored. Try another.');
    }
    await requireRoomFor(host, backup.bytes);
    const prepare = (onPrepared: OnProgress) => stageBackup(store, backup, onPrepared);
    return restoreRecords(store, { mode, scope: 'everything', prepare }, onProgress);
  });
