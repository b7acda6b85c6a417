// Gives every test a phone on which the app has never run.
import { mkdirSync, rmSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useDatabase } from '../src/stores/database';
import { useOpenDialogs } from '../src/stores/dialogs';
import { deviceFolder } from './sqlite';
import { PHONE } from './windows';

// Components and lazy modules are compiled as a test first meets them, which takes long with an empty cache.
configure({ asyncUtilTimeout: 120_000 });

const complaints = [];
// The database and the timers are real, so updates come between a test's steps, where no act() can wrap them.
console.error = console.warn = (...parts) => /not wrapped in act/.test(parts[0]) || complaints.push(parts);

beforeEach(() => {
  mkdirSync(deviceFolder, { recursive: true });
  Dimensions.set({ window: { ...PHONE, scale: 3, fontScale: 1 } });
});

afterEach(async () => {
  cleanup();
  await useDatabase.getState().database?.close();
  useDatabase.setState({}, true);
  useOpenDialogs.setState({ dialogs: [] });
  await AsyncStorage.clear();
  rmSync(deviceFolder, { recursive: true, force: true });
  expect(complaints.splice(0)).toEqual([]);
});
