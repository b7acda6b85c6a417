// `runAction` for a button: it knows when it is busy, and ignores a second press meanwhile.
import type { Database } from '@aqb/storage';
import { useCallback, useRef, useState } from 'react';

import { runAction } from '../workflows/actions';

export function useAction() {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  const run = useCallback(async <Value>(work: (database: Database) => Promise<Value>) => {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    const value = await runAction(work);
    running.current = false;
    setBusy(false);
    return value;
  }, []);

  return { run, busy };
}
