// How the app's own housekeeping last went.
import { runUpkeep, type Store, takeExportReminder } from '@aqb/storage';
import { create } from 'zustand';

import { askToKeepStorage } from '../device/storage-access';
import { showError, showToast } from './toasts';

interface Upkeep {
  /** Why the last round, which makes the daily backup, failed. */
  failure?: unknown;
  /** The browser would not promise to keep the data. */
  mayBeCleared: boolean;
}

export const useUpkeepOutcome = create<Upkeep>(() => ({ mayBeCleared: false }));

export async function askForLastingStorage(): Promise<boolean> {
  const granted = await askToKeepStorage();
  useUpkeepOutcome.setState({ mayBeCleared: !granted });
  return granted;
}

export async function doUpkeep(store: Store): Promise<void> {
  try {
    await runUpkeep(store);
    useUpkeepOutcome.setState({ failure: undefined });
    if (await store.write(takeExportReminder)) {
      showToast('Your work has not been exported for a while. Export it under Me → Storage.');
    }
  } catch (failure) {
    // Said once, and then left on the Storage page.
    if (!useUpkeepOutcome.getState().failure) showError(failure);
    useUpkeepOutcome.setState({ failure });
  }
}
