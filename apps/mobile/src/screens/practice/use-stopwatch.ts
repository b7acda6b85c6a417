// Counts the time spent on a question, leaving out time on other screens and in other apps.
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useInView } from '../../hooks/use-in-view';

/** Returns a function that gives the seconds since it was last called. */
export function useStopwatch(): () => number {
  const inView = useInView();
  const watch = useRef<{ banked: number; since: number | null }>({ banked: 0, since: null });

  const setRunning = useCallback((running: boolean) => {
    const { banked, since } = watch.current;
    const now = performance.now();
    watch.current = { banked: banked + now - (since ?? now), since: running ? now : null };
  }, []);

  useEffect(() => {
    setRunning(inView);
    const subscription = AppState.addEventListener('change', (state) =>
      setRunning(inView && state === 'active'),
    );
    return () => subscription.remove();
  }, [inView, setRunning]);

  return useCallback(() => {
    setRunning(watch.current.since !== null);
    const seconds = watch.current.banked / 1000;
    watch.current.banked = 0;
    return seconds;
  }, [setRunning]);
}
