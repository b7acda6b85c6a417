// Small preferences that belong to this device.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface Settings {
  appearance: Appearance;
  /** The workspace last chosen. It may have been deleted since, so screens use `useWorkspace`. */
  workspaceId: number | null;
  syncOn: boolean;
  /** As `18:30`, or null for no daily reminder. */
  reminderTime: string | null;
}

/** Change a setting with `useSettings.setState({ appearance })`. */
export const useSettings = create<Settings>()(
  persist((): Settings => ({ appearance: 'system', workspaceId: null, syncOn: false, reminderTime: null }), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
