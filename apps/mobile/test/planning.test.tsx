// The date picker, the daily reminder and a change of time zone, on the code that only phones run.
import { addQuestions, createBank, listPlans, savePlan } from '@aqb/storage';
import { choiceQuestion } from '@aqb/storage/testing';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { deviceHost } from '../src/device/host';
import { getDatabase } from '../src/stores/database';
import { chooseFromMenu, find, press, startApp } from './steps';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

async function startWithBank(plan?) {
  await startApp();
  await act(() =>
    getDatabase().write(async (tx) => {
      const bankId = await createBank(tx, 1, 'Law');
      const questions = ['One?', 'Two?'].map((stem) => ({ ...choiceQuestion(stem), tags: [], folder: [] }));
      await addQuestions(tx, { bankId, folderId: null }, questions);
      if (plan) await savePlan(tx, 1, { ...plan, bankIds: [bankId] });
    }),
  );
}

/** iOS shows its picker in the row, and Android in a dialog. */
async function pick(label, date) {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  if (Platform.OS === 'android') await press('button', new RegExp(`^${label}: `));
  const picker =
    open.mock.lastCall?.[0] ?? (await waitFor(() => screen.UNSAFE_getByType(DateTimePicker).props));
  await act(async () => picker.onValueChange({}, date));
}

test('a plan takes its date from the system’s picker, and its reminder is off until asked for', async () => {
  await startWithBank();
  await press('button', /^Plan your study/);
  await pick('Exam date', new Date(2099, 4, 31, 23, 30));
  await press('button', 'Save plan');
  await press('button', 'Readiness for Law');
  expect(await getDatabase().read((db) => listPlans(db, 1))).toMatchObject([{ examDay: '2099-05-31' }]);
  expect(await find('switch', 'Daily reminder')).not.toBeChecked();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  await press('switch', 'Daily reminder');
  await find('heading', 'Notifications access is off');
  await press('button', 'Not now');
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  await press('switch', 'Daily reminder');
  await pick('Time', new Date(2027, 0, 1, 7, 45));
  const reminders = notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
  expect(reminders).toMatchObject([
    { trigger: { type: 'daily', hour: 18, minute: 0 } },
    { identifier: reminders[0].identifier, trigger: { hour: 7, minute: 45 } },
  ]);

  await chooseFromMenu('Plan options', 'Delete plan');
  await waitFor(() =>
    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(reminders[0].identifier),
  );
});

test('a flight across the date line moves the plan’s day, and takes no answer out of the statistics', async () => {
  let timeZone = 'Pacific/Auckland';
  const started = Date.now();
  jest
    .spyOn(deviceHost, 'now')
    .mockImplementation(() => Date.parse('2027-03-01T20:00Z') + Date.now() - started);
  jest
    .spyOn(deviceHost, 'localDay')
    .mockImplementation((time) => new Date(time).toLocaleDateString('sv', { timeZone }));
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  await startWithBank({ examDay: '2027-03-12', dailyAmount: 1 });
  await screen.findByText('1 new · 10 days left');
  await press('button', /^Study today/);
  await press('radio', 'A. yes');
  await press('button', 'Submit');
  await press('button', 'Finish');
  await press('button', 'Done');
  await screen.findByText('Done for today · 10 days left');

  timeZone = 'Pacific/Honolulu';
  await act(async () => listeners.forEach((listener) => listener('active')));
  await screen.findByText(/11 days left$/);
  await press('tab', 'Me');
  await press('button', /^Statistics/);
  expect(await screen.findByLabelText('Answered: 1')).toBeOnTheScreen();
});
