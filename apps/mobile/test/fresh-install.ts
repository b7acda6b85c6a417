// Gives every test a phone on which the app has never run.
import { mkdirSync, rmSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useDatabase } from '../src/stores/database';
import { useOpenDialogs } from '../src/stores/dialogs';
import { deviceFolder } from './sqlite';

// The first render compiles React Native's components as it meets them.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  mkdirSync(deviceFolder, { recursive: true });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

afterEach(async () => {
  cleanup();
  await useDatabase.getState().store?.close();
  useDatabase.setState({}, true);
  useOpenDialogs.setState({ dialogs: [] });
  await AsyncStorage.clear();
  rmSync(deviceFolder, { recursive: true, force: true });
});
