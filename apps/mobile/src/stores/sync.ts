// How the current or last round of sync is going.
import { create } from 'zustand';

export const useSyncRound = create<{ running: boolean; failure: string | null }>(() => ({
  running: false,
  failure: null,
}));
