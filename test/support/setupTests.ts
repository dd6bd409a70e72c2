import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { recordConsoleMessage, takeConsoleMessages } from './consoleMessages';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  expect(takeConsoleMessages()).toEqual([]);
});
