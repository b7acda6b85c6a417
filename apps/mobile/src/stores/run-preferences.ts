// The settings of the last practice run, which the next one starts from.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface RunPreferences {
  shuffled: boolean;
  shuffleOptions: boolean;
  /** A tap on a single-choice option submits it, and a right answer moves on. */
  quick: boolean;
  /** Null takes every question. */
  count: number | null;
}

export const useRunPreferences = create<RunPreferences>()(
  persist((): RunPreferences => ({ shuffled: false, shuffleOptions: false, quick: false, count: 20 }), {
    name: 'run-preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
