import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/context/AdaptersContext';
import type { AppLockSetting } from '@/context/AppLockContext';
import { useSession } from '@/context/SessionContext';

export const APP_LOCK_STORAGE_KEY = 'larkline/isAppLockEnabled';
// Pickers, share sheets and Android's passcode prompt all send the app to the background briefly.
const GRACE_PERIOD_MS = 60_000;

interface AppLock extends AppLockSetting {
  /** 'covered' hides the content without asking to unlock, as in the app switcher. */
  state: 'open' | 'covered' | 'locked';
  verifyUser: () => Promise<boolean>;
}

export function useAppLock(): AppLock {
  const { biometrics } = useAdapters();
  const isSignedIn = useSession().tokens !== null;
  const [isEnabled, setIsEnabled] = useState<boolean>();
  const [isVerified, setIsVerified] = useState(false);
  const [isActive, setIsActive] = useState(true);
  // Signing in verifies the user.
  if (!isSignedIn && !isVerified) setIsVerified(true);

  useEffect(() => {
    void AsyncStorage.getItem(APP_LOCK_STORAGE_KEY).then((stored) =>
      setIsEnabled(stored === 'true'),
    );
  }, []);

  useEffect(() => {
    let leftAt: number | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (leftAt !== null && Date.now() - leftAt >= GRACE_PERIOD_MS && appState === 'active')
        setIsVerified(false);
      leftAt = appState === 'active' ? null : (leftAt ?? Date.now());
      setIsActive(appState === 'active');
    });
    return () => subscription.remove();
  }, []);

  async function verifyUser(): Promise<boolean> {
    // Removing the screen lock takes its passcode, and leaves nothing to authenticate with.
    const hasPassed =
      !(await biometrics.isAvailable()) ||
      (await biometrics.authenticateUser(t('device:appLock.prompt')));
    if (hasPassed) setIsVerified(true);
    return hasPassed;
  }

  async function setEnabled(nextIsEnabled: boolean): Promise<void> {
    if (!(await verifyUser())) return;
    await AsyncStorage.setItem(APP_LOCK_STORAGE_KEY, String(nextIsEnabled));
    setIsEnabled(nextIsEnabled);
  }

  function getState(): AppLock['state'] {
    if (!isSignedIn || isEnabled === false) return 'open';
    if (isEnabled && !isVerified) return 'locked';
    return isEnabled && isActive ? 'open' : 'covered';
  }

  return { isEnabled: isEnabled ?? false, setEnabled, state: getState(), verifyUser };
}
