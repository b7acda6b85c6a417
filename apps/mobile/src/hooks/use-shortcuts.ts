// Keyboard shortcuts that hold while their screen is on show.
import { useEffectEvent, useLayoutEffect } from 'react';

import { listenForShortcuts, type Shortcuts } from '../device/shortcuts';
import { useInView } from './use-in-view';

export function useShortcuts(shortcuts: Shortcuts): void {
  const inView = useInView();
  const current = useEffectEvent(() => shortcuts);
  // A layout effect, so that a key works as soon as its control can be seen.
  useLayoutEffect(() => (inView ? listenForShortcuts(() => current()) : undefined), [inView]);
}
