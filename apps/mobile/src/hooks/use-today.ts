// The learner's calendar date, kept current while a screen stays open.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { deviceHost } from '../device/host';

/** A timer set for midnight would miss a clock or a time zone that is changed. */
const CHECK_EVERY_MS = 30_000;

function watchDate(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** As `2027-01-31`. */
export const useToday = (): string =>
  useSyncExternalStore(watchDate, () => deviceHost.localDay(deviceHost.now()));
