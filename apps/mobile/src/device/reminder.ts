// A notification that the phone itself shows every day. No server takes part.
const REMINDER = 'daily-study';

export const CAN_REMIND: boolean = true;

/** `time` is as `18:30`, and replaces any earlier one. Resolves to false if the learner refuses notifications. */
export async function scheduleReminder(
  time: string,
  content: { title: string; body: string },
): Promise<boolean> {
  const notifications = await import('expo-notifications');
  // Android asks for permission only once the app has a channel. On iOS this does nothing.
  await notifications.setNotificationChannelAsync(REMINDER, {
    name: 'Daily reminder',
    importance: notifications.AndroidImportance.DEFAULT,
  });
  if (!(await notifications.requestPermissionsAsync()).granted) return false;

  const [hour = 0, minute = 0] = time.split(':').map(Number);
  await notifications.scheduleNotificationAsync({
    identifier: REMINDER,
    content,
    trigger: { type: notifications.SchedulableTriggerInputTypes.DAILY, channelId: REMINDER, hour, minute },
  });
  return true;
}

export async function cancelReminder(): Promise<void> {
  await (await import('expo-notifications')).cancelScheduledNotificationAsync(REMINDER);
}
