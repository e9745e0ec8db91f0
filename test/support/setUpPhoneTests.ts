import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the items that fit the measured size, and Jest measures nothing.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// These tests run the whole app on real timers, so the navigator's and the lists' timers fire outside act().
// render(), fireEvent and act() still turn the flag on while they run.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Any other console error or warning fails its test. A test that expects one replaces the method with jest.spyOn.
const consoleProblems = [];
console.error = console.warn = (...messageParts) => consoleProblems.push(format(...messageParts));
afterEach(() => {
  expect(consoleProblems.splice(0)).toEqual([]);
});
