// The order and length of the last practice run, which the next one starts from.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface RunPreferences {
  shuffled: boolean;
  /** Null takes every question. */
  count: number | null;
}

export const useRunPreferences = create<RunPreferences>()(
  persist((): RunPreferences => ({ shuffled: false, count: 20 }), {
    name: 'run-preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
