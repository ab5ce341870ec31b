import '@/services/i18n';
import '@testing-library/react-native/dont-cleanup-after-each';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
// Metro compiles it from source. In the CommonJS build, its gesture callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-passkeys', () => ({
  isSupported: () => true,
  create: jest.fn(),
  get: jest.fn(),
}));

// Cache garbage collection timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
  // The test renderer has no native views, and a bottom sheet needs its scroll view's handle.
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(async () => {
  // The automatic cleanup first yields to the event loop, where pending updates run outside act().
  await cleanupAsync();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
