// A closed page can be woken only by a push service, so a browser offers no reminder.
export const CAN_REMIND = false;

export const scheduleReminder = async (): Promise<boolean> => false;

export async function cancelReminder(): Promise<void> {}
