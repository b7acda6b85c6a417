// Opens the device's database, and gets past what stands in the way.
import {
  type Backup,
  type Database,
  openStorage,
  recoverFrom,
  setMainAside,
  verifyNewMedia,
} from '@aqb/storage';

import { deviceHost } from '../device/host';
import { claimStorage, isHandoverFailure, reopen } from '../device/storage-access';
import { useDatabase } from '../stores/database';
import { useSettings } from '../stores/settings';
import { followWorkspaces } from '../stores/workspaces';

const HANDOVER_MS = 500;

interface OpeningOptions {
  startEmpty?: boolean;
  /** Runs while the database is closed. */
  first?: () => Promise<void>;
}

async function open({ startEmpty, first }: OpeningOptions): Promise<void> {
  useDatabase.setState({}, true);
  try {
    await useSettings.persist.rehydrate();
    await claimStorage(() => useDatabase.setState({ obstacle: { state: 'elsewhere' } }));
    await first?.();
    const opening = await openStorage(deviceHost, {
      startEmpty,
      onUpgrade: (done) => useDatabase.setState({ obstacle: { state: 'upgrading', done } }),
    });
    if (opening.state !== 'ready') return useDatabase.setState({ obstacle: opening });
    await followWorkspaces(opening.database);
    // Upkeep tries again soon, and reports a failure.
    verifyNewMedia(opening.database).catch(() => undefined);
    useDatabase.setState({ database: opening.database }, true);
  } catch (error) {
    if (isHandoverFailure(error)) setTimeout(openDatabaseAgain, HANDOVER_MS);
    else useDatabase.setState({ obstacle: { state: 'failed', error } });
  }
}

export const openDatabase = (): Promise<void> => open({});

export const openDatabaseAgain = (): void => reopen(openDatabase);

export const startWithEmptyDatabase = (): Promise<void> => open({ startEmpty: true });

export const recoverDatabase = (backup: Backup): Promise<void> =>
  open({ first: () => recoverFrom(deviceHost, backup) });

/** For damage that came to light while the database was open. The newest sound backup is offered next. */
export const abandonDatabase = (database: Database): Promise<void> =>
  open({ first: () => database.close().then(() => setMainAside(deviceHost)) });
