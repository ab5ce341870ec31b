import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { FakeBiometrics } from '@/dev/biometrics.fake';
import { renderScreen } from '@/jest/renderScreen';

import { AppLockGate } from '../AppLockGate';
import { AppLockSection } from '../AppLockSection';
import { APP_LOCK_STORAGE_KEY } from '../useAppLock';

async function renderGate({ isEnabled = true, recognizesUser = true, isEnrolled = true }) {
  await AsyncStorage.setItem(APP_LOCK_STORAGE_KEY, String(isEnabled));
  const biometrics = Object.assign(new FakeBiometrics(), { recognizesUser, isEnrolled });
  await renderScreen(
    <AppLockGate>
      <AppLockSection />
    </AppLockGate>,
    { adapters: { biometrics } },
  );
  return biometrics;
}

function emitAppState(state: AppStateStatus) {
  return act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
  );
}

function isContentAccessible() {
  return screen.queryByRole('switch') !== null;
}

it('hides the content at launch from an unrecognized user', async () => {
  await renderGate({ recognizesUser: false });

  expect(isContentAccessible()).toBe(false);
});

it('shows the content after a second attempt succeeds', async () => {
  const biometrics = await renderGate({ recognizesUser: false });
  biometrics.recognizesUser = true;

  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(isContentAccessible()).toBe(true);
});

it('opens when the device no longer has a screen lock', async () => {
  await renderGate({ isEnrolled: false });

  expect(isContentAccessible()).toBe(true);
});

it('covers the content in the app switcher', async () => {
  await renderGate({});

  await emitAppState('inactive');

  expect(isContentAccessible()).toBe(false);
});

it.each([
  [30, true],
  [60, false],
])('after %d seconds away has isContentAccessible=%s', async (seconds, expected) => {
  const biometrics = await renderGate({});
  biometrics.recognizesUser = false;
  await emitAppState('background');
  const returnTime = Date.now() + seconds * 1000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(returnTime);

  await emitAppState('active');

  clock.mockRestore();
  expect(isContentAccessible()).toBe(expected);
});

it.each([true, false])('turns on only for a recognized user (%s)', async (recognizesUser) => {
  await renderGate({ isEnabled: false, recognizesUser });

  await userEvent.press(screen.getByRole('switch'));

  expect(await AsyncStorage.getItem(APP_LOCK_STORAGE_KEY)).toBe(String(recognizesUser));
});
