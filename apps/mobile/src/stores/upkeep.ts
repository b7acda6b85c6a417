// How the app's own housekeeping last went.
import { create } from 'zustand';

interface Upkeep {
  /** Why the last round, which makes the daily backup, failed. */
  failure?: unknown;
  /** The browser would not promise to keep the data. */
  mayBeCleared: boolean;
}

export const useUpkeepOutcome = create<Upkeep>(() => ({ mayBeCleared: false }));
