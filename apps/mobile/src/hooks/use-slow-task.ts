// Runs long work on the interface's own thread without freezing it, with progress and cancel.
import { useCallback, useEffect, useRef, useState } from 'react';

/** Work between two chances to draw. */
const SLICE_MS = 40;
/** Showing progress draws the screen again, which can cost as much as a slice of work. */
const PROGRESS_EVERY_MS = 250;

class Cancelled extends Error {}

export type Checkpoint = (done: number) => Promise<void> | undefined;

/** Leaving the screen cancels. `run` resolves to undefined after a cancel, and rejects with any other failure. */
export function useSlowTask() {
  /** From 0 to 1 while it runs. */
  const [progress, setProgress] = useState<number>();
  const task = useRef<{ cancelled: boolean }>(undefined);

  const cancel = useCallback(() => {
    if (task.current) task.current.cancelled = true;
  }, []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(async <Value>(work: (checkpoint: Checkpoint) => Promise<Value>) => {
    if (task.current) return undefined;
    const started = (task.current = { cancelled: false });
    let drewAt = 0;
    let reportedAt = 0;
    const letDraw = async (done: number) => {
      if (Date.now() - reportedAt > PROGRESS_EVERY_MS) {
        reportedAt = Date.now();
        setProgress(done);
      }
      await new Promise((resolve) => setTimeout(resolve));
      drewAt = Date.now();
      if (started.cancelled) throw new Cancelled();
    };
    try {
      await letDraw(0);
      return await work((done) =>
        started.cancelled || Date.now() - drewAt > SLICE_MS ? letDraw(done) : undefined,
      );
    } catch (error) {
      if (error instanceof Cancelled) return undefined;
      throw error;
    } finally {
      task.current = undefined;
      setProgress(undefined);
    }
  }, []);

  return { run, cancel, progress };
}
