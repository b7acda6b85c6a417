// How a long job says how far it is.

/**
 * Hears how far a job is, from 0 to 1. Throwing cancels the job, which then changes nothing, and returning
 * a promise makes it pause.
 */
export type OnProgress = (fraction: number) => Promise<void> | void;

export const ignoreProgress: OnProgress = () => undefined;

/** The part of a job's progress that one of its stages takes. */
export const between =
  (onProgress: OnProgress, start: number, end: number): OnProgress =>
  (fraction) =>
    onProgress(start + (end - start) * Math.min(1, fraction));
