// Runs the app's own housekeeping, and tells the learner when it needs them.
import { runUpkeep, type Database, takeExportReminder } from '@aqb/storage';

import { askToKeepStorage } from '../device/storage-access';
import { showError, showToast } from '../stores/toasts';
import { useUpkeepOutcome } from '../stores/upkeep';

export async function askForLastingStorage(): Promise<boolean> {
  const granted = await askToKeepStorage();
  useUpkeepOutcome.setState({ mayBeCleared: !granted });
  return granted;
}

export async function doUpkeep(database: Database): Promise<void> {
  try {
    await runUpkeep(database);
    useUpkeepOutcome.setState({ failure: undefined });
    if (await database.write(takeExportReminder)) {
      showToast('Your work has not been exported for a while. Export it under Me → Storage.');
    }
  } catch (failure) {
    // Said once, and then left on the Storage page.
    if (!useUpkeepOutcome.getState().failure) showError(failure);
    useUpkeepOutcome.setState({ failure });
  }
}
