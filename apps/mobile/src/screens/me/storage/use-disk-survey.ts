// Reads what is on disk, where no live query can follow it.
import type { Database } from '@aqb/storage';
import { useCallback, useEffect, useState } from 'react';

import { useInView } from '../../../hooks/use-in-view';
import { getDatabase } from '../../../stores/database';
import { useUpkeepOutcome } from '../../../stores/upkeep';

/** It looks again when the screen comes into view, after upkeep, and when `paused` ends. `survey` must be stable. */
export function useDiskSurvey<Value>(survey: (database: Database) => Promise<Value>, paused: boolean) {
  const [result, setResult] = useState<{ data?: Value; error?: unknown }>({});
  const [asked, setAsked] = useState(0);
  const inView = useInView();
  const upkeep = useUpkeepOutcome();

  useEffect(() => {
    if (!inView || paused) return;
    let wanted = true;
    survey(getDatabase()).then(
      (data) => wanted && setResult({ data }),
      (error: unknown) => wanted && setResult({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [survey, inView, paused, upkeep, asked]);

  return { ...result, reload: useCallback(() => setAsked((times) => times + 1), []) };
}
