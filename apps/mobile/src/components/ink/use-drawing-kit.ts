// Loads the drawing libraries when something first needs them.
import { useEffect, useState } from 'react';

import { prepareSkia } from '../../device/skia';

interface Loading {
  kit?: typeof import('./drawing-kit');
  error?: unknown;
}

let loaded: Loading | undefined;

export function useDrawingKit(): Loading {
  const [outcome, setOutcome] = useState(loaded);
  useEffect(() => {
    if (outcome) return;
    prepareSkia()
      .then(() => import('./drawing-kit'))
      .then((kit) => setOutcome((loaded = { kit })))
      .catch((error: unknown) => setOutcome({ error }));
  }, [outcome]);
  return outcome ?? {};
}
