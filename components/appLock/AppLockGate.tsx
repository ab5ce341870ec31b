import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/common/Logo';
import { AppLockContext } from '@/context/AppLockContext';

import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

/** Covers `children` while the app is locked. They stay mounted, so an open form is kept. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { state, verifyUser, ...setting } = useAppLock();
  return (
    <AppLockContext value={setting}>
      <View aria-hidden={state !== 'open'} collapsable={false} className="flex-1">
        {children}
      </View>
      {state === 'covered' && (
        <View className="absolute inset-0 items-center justify-center bg-header">
          <Logo size={112} />
        </View>
      )}
      {state === 'locked' && (
        <View className="absolute inset-0">
          <BottomSheetModalProvider>
            <LockScreen onUnlock={verifyUser} />
          </BottomSheetModalProvider>
        </View>
      )}
    </AppLockContext>
  );
}
