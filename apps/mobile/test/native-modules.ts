// Stand-ins for native code. The database and the files behind them are real.
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('../src/device/files', () => ({
  deviceFiles: require('@aqb/storage/testing').folderFiles(require('./sqlite').deviceFolder),
  documentFolderUri: () => `file://${require('./sqlite').deviceFolder}/`,
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
  digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, bytes),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (_algorithm, text, { encoding }) =>
    require('node:crypto').createHash('sha256').update(text).digest(encoding),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => {
  const library = require('react-native-safe-area-context/jest/mock').default;
  return {
    ...library,
    SafeAreaProvider({ children }) {
      const window = require('react-native').useWindowDimensions();
      const insets = require('./windows').insetsOf(window);
      return library.SafeAreaProvider({ children, initialMetrics: { insets, frame: window } });
    },
  };
});
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Nothing is laid out here, so lists are told that they have a phone's room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

// Its timer would start a backup at a chance moment of a slow test, and that can outlive the test.
jest.mock('../src/hooks/use-upkeep', () => ({ useUpkeep: () => undefined }));

jest.mock('expo-audio', () => jest.requireActual('expo-audio/build/RecordingConstants'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: () => undefined },
}));
