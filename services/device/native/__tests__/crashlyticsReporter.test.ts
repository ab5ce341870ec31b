import { recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from '../crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(async () => null),
}));

it('clears the user id with an empty string', () => {
  createCrashlyticsReporter().setUserId(null);

  expect(setUserId).toHaveBeenLastCalledWith('crashlytics', '');
});

it('records a rejection that Hermes reports as unhandled', () => {
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
  createCrashlyticsReporter();
  const error = new Error('unhandled');

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});
