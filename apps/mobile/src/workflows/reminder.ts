// Turns the daily reminder on and off.
import { cancelReminder, scheduleReminder } from '../device/reminder';
import { useSettings } from '../stores/settings';
import { showError } from '../stores/toasts';
import { explainDenial } from './permissions';

const CONTENT = { title: 'Time to study', body: 'Today’s questions are waiting in your Library.' };

/** `time` is as `18:30`, or null for no reminder. */
export async function setReminder(time: string | null): Promise<void> {
  try {
    if (time === null) await cancelReminder();
    else if (!(await scheduleReminder(time, CONTENT)))
      return await explainDenial('Notifications', 'be reminded');
    useSettings.setState({ reminderTime: time });
  } catch (error) {
    showError(error);
  }
}
