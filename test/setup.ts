import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
// The first render of a file loads and transforms the screen's modules.
configure({ asyncUtilTimeout: 45_000 });
notifyManager.setBatchNotifyFunction((notifyAll) => act(notifyAll));
// Screen tests run on real timers and real SQLite, so updates also arrive outside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-haptics');
jest.mock('expo-video', () => require('./fakeVideo'));
jest.mock('expo-localization', () => ({
  useCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
  useLocales: () => [{ languageTag: 'en-GB', measurementSystem: 'metric' }],
}));
