// An action that costs credits: whether it can run, that it is running, and why it last failed.
import type { Database } from '@aqb/storage';
import { useState } from 'react';

import { useUnavailableReason } from '../stores/account';
import { explainPaidFailure } from '../workflows/billing';
import { useAction } from './use-action';

export interface PaidAction {
  start: () => void;
  busy: boolean;
  unavailable: string | null;
  failure: string | null;
}

export function usePaidAction(work: (database: Database) => Promise<void>): PaidAction {
  const { run, busy } = useAction();
  const [failure, setFailure] = useState<string | null>(null);
  const start = () =>
    void run(async (database) => {
      setFailure(null);
      await work(database).catch((error: unknown) => setFailure(explainPaidFailure(error)));
    });
  return { start, busy, failure, unavailable: useUnavailableReason() };
}
