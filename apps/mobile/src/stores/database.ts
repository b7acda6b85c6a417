// The device's database: open, or why it is not.
import { type Backup, openStorage, recoverFrom, setMainAside, type Store } from '@aqb/storage';
import { create } from 'zustand';

import { deviceHost } from '../device/host';
import { claimStorage, isHandoverFailure, reopen } from '../device/storage-access';
import { useSettings } from './settings';
import { followWorkspaces } from './workspaces';

export type Obstacle =
  | { state: 'elsewhere' }
  | { state: 'newer' }
  | { state: 'lost'; backup: Backup | undefined }
  | { state: 'failed'; error: unknown };

/** While it is being opened there is neither. */
export const useDatabase = create<{ store?: Store; obstacle?: Obstacle }>(() => ({}));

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
    const opening = await openStorage(deviceHost, { startEmpty });
    if (opening.state !== 'ready') return useDatabase.setState({ obstacle: opening });
    await followWorkspaces(opening.store);
    useDatabase.setState({ store: opening.store }, true);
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
export const abandonDatabase = (store: Store): Promise<void> =>
  open({ first: () => store.close().then(() => setMainAside(deviceHost)) });

/** No screen is drawn until the database is open, so screens and their actions can always call this. */
export function getStore(): Store {
  const { store } = useDatabase.getState();
  if (!store) throw new Error('The database is not open.');
  return store;
}
