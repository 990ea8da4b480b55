import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: require('./FakeBottomSheetModal').FakeBottomSheetModal,
  BottomSheetModalProvider: require('./FakeBottomSheetModal').FakeBottomSheetModalProvider,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));

// FlashList renders no row without a measured layout, and its own jestSetup fails to load.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// Measured on the fake clock; long enough for a query's retry and for one poll.
configure({ asyncUtilTimeout: 5_000 });

let consoleMessages;

beforeEach(async () => {
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
  jest.useFakeTimers({ now: new Date('2027-01-11T14:00:00Z') });
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.restoreAllMocks();
  // A test that expects a warning replaces the implementation of its console method.
  expect(consoleMessages).toEqual([]);
});
