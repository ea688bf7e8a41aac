import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A sheet looks up its scroll view's native handle, which the test renderer does not have.
const { warn } = console;
console.warn = (...parts) => /scrollable node handle/.test(parts[0]) || warn(...parts);

// Otherwise the cache's day-long clean-up timers keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// React records a stack for each element that it creates, and Jest would make each 100 frames long.
// Not much shorter than this, though: jest-expo finds the mock of a native module by the stack.
Error.stackTraceLimit = 10;
// The preset's mock would record the scheduler's every look at the clock.
performance.now = Date.now;

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => AsyncStorage.clear());
// The library's own clean-up first waits a turn, in which the tab bar's timer can fire outside act.
afterEach(() => cleanupAsync());
