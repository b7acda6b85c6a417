// For buttons that appear where another was just pressed: the second half of a double tap must not press them.
import { useEffect, useState, type ReactNode } from 'react';

import { Column } from './layout';

/** A little over Android's longest gap between the taps of a double tap. */
const DOUBLE_TAP_MS = 350;

/** Its children show at once and take touches a moment later; keys work throughout. A new `key` starts it over. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSettled, DOUBLE_TAP_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return <Column style={!settled && { pointerEvents: 'none' }}>{children}</Column>;
}
