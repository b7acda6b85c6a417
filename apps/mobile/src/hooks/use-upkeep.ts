// Runs housekeeping soon after the app opens or comes back to the front, and now and then while it is open.
import type { Database } from '@aqb/storage';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { askForLastingStorage, doUpkeep } from '../workflows/upkeep';

/** The first screen gets the database to itself. */
const SETTLE_MS = 5_000;
const INTERVAL_MS = 15 * 60_000;

export function useUpkeep(database: Database | undefined): void {
  useEffect(() => {
    if (!database) return;
    void askForLastingStorage();

    let timer: ReturnType<typeof setTimeout> | undefined;
    const runIn = (delay: number) => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        runIn(INTERVAL_MS);
        void doUpkeep(database);
      }, delay);
    };
    runIn(SETTLE_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runIn(SETTLE_MS);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [database]);
}
