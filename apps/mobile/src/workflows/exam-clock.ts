// Keeps a mock exam's clock honest, and hands the exam in when its time is up, whichever screen is on show.
import { checkExamClock, readExamSitting, type Database } from '@aqb/storage';
import { AppState } from 'react-native';

import { showError } from '../stores/toasts';

/** The most that a kill can leave uncounted, if the device's clock is then set back. */
const CHECK_EVERY_MS = 5_000;

/** Watches until the result is called. */
export function watchExamClock(database: Database, onTimeUp: (runId: number) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let last: { runId: number; at: number } | undefined;
  let state: 'idle' | 'checking' | 'timing' | 'stopped' = 'idle';

  /** Resolves to the time that is left, or to 0 when there is nothing to time. */
  async function check(): Promise<number> {
    const sitting = await database.read(readExamSitting);
    if (!sitting?.clock) return 0;
    const { runId } = sitting;
    const at = performance.now();
    const msLeft = await database.write((tx) =>
      checkExamClock(tx, runId, last?.runId === runId ? at - last.at : 0),
    );
    last = { runId, at };
    if (msLeft !== null && msLeft <= 0) onTimeUp(runId);
    return msLeft ?? 0;
  }

  function run() {
    if (state === 'checking' || state === 'stopped') return;
    state = 'checking';
    clearTimeout(timer);
    void check()
      .catch((error: unknown) => {
        showError(error);
        return last ? CHECK_EVERY_MS : 0;
      })
      .then((msLeft) => {
        if (state === 'stopped') return;
        state = msLeft > 0 ? 'timing' : 'idle';
        if (msLeft > 0) timer = setTimeout(run, Math.min(msLeft, CHECK_EVERY_MS));
      });
  }

  run();
  const unsubscribe = database.subscribe((tables) => tables.has('examSittings') && state === 'idle' && run());
  const subscription = AppState.addEventListener('change', run);
  return () => {
    state = 'stopped';
    clearTimeout(timer);
    unsubscribe();
    subscription.remove();
  };
}
