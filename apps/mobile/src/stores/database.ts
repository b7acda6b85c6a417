// The device's open database.
import { Store } from '@aqb/storage';
import { create } from 'zustand';

import { openConnection } from '../device/database';
import { deviceHost } from '../device/host';
import { useSettings } from './settings';
import { followWorkspaces } from './workspaces';

interface Database {
  store?: Store;
  /** Why it could not be opened. */
  error?: unknown;
}

export const useDatabase = create<Database>(() => ({}));

export async function openDatabase(): Promise<void> {
  useDatabase.setState({}, true);
  try {
    await useSettings.persist.rehydrate();
    const store = await Store.open(await openConnection(), deviceHost);
    await followWorkspaces(store);
    useDatabase.setState({ store });
  } catch (error) {
    useDatabase.setState({ error });
  }
}

/** No screen is drawn until the database is open, so screens and their actions can always call this. */
export function getStore(): Store {
  const { store } = useDatabase.getState();
  if (!store) throw new Error('The database is not open.');
  return store;
}
