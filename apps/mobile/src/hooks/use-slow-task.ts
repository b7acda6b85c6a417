// Runs long work without freezing the interface, with progress and cancel.
import { useCallback, useEffect, useRef, useState } from 'react';

/** Work between two chances to draw. */
const SLICE_MS = 40;
/** Showing progress draws the screen again, which can cost as much as a slice of work. */
const PROGRESS_EVERY_MS = 250;

class Cancelled extends Error {}

/** Takes the share done. It throws once the task is cancelled, and may ask for a pause. */
export type Checkpoint = (done: number) => Promise<void> | undefined;

/** `run` resolves to undefined after a cancel or while another run is under way, and rejects with any failure. */
export function useCancellable(pause: () => Promise<void> | undefined) {
  /** From 0 to 1 while it runs. */
  const [progress, setProgress] = useState<number>();
  const task = useRef<{ cancelled: boolean }>(undefined);

  const cancel = useCallback(() => {
    if (task.current) task.current.cancelled = true;
  }, []);

  const run = useCallback(
    async <Value>(work: (checkpoint: Checkpoint) => Promise<Value>) => {
      if (task.current) return undefined;
      const started = (task.current = { cancelled: false });
      let reportedAt = 0;
      const checkpoint: Checkpoint = (done) => {
        if (started.cancelled) throw new Cancelled();
        if (Date.now() - reportedAt > PROGRESS_EVERY_MS) {
          reportedAt = Date.now();
          setProgress(done);
        }
        return pause();
      };
      try {
        await checkpoint(0);
        return await work(checkpoint);
      } catch (error) {
        if (error instanceof Cancelled) return undefined;
        throw error;
      } finally {
        task.current = undefined;
        setProgress(undefined);
      }
    },
    [pause],
  );

  return { run, cancel, progress };
}

let drewAt = 0;

/** Asks for a pause when the interface has not had a turn for a while. */
export function letDraw(): Promise<void> | undefined {
  if (Math.abs(Date.now() - drewAt) < SLICE_MS) return undefined;
  return new Promise((resolve) => setTimeout(resolve)).then(() => void (drewAt = Date.now()));
}

/** For work on the interface's own thread, such as reading a file. Leaving the screen cancels it. */
export function useSlowTask() {
  const task = useCancellable(letDraw);
  useEffect(() => task.cancel, [task.cancel]);
  return task;
}
