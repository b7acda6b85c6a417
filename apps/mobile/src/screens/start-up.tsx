// Opens the database, and draws the app once it is open.
import { useEffect, type ReactNode } from 'react';

import { Failed, Loading } from '../components';
import { openDatabase, useDatabase } from '../stores/database';

export function StartUp({ children }: { children: ReactNode }) {
  const { store, error } = useDatabase();
  useEffect(() => {
    if (!useDatabase.getState().store) void openDatabase();
  }, []);

  if (error) return <Failed title="Your data could not be opened" error={error} onRetry={openDatabase} />;
  return store ? children : <Loading />;
}
