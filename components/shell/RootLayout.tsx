import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { AppLockGate } from '@/components/appLock/AppLockGate';
import { MemberSessionProvider } from '@/components/portal/MemberSessionProvider';
import { useMemberSession } from '@/context/MemberSessionContext';
import { useSession } from '@/context/SessionContext';

import { AppStack } from './AppStack';
import { ToastHost } from './ToastHost';

// scripts/subsetFonts.ts generates assets/fonts/.
const FONT_ASSETS = {
  Inter_500Medium: require('@/assets/fonts/Inter_500Medium.ttf'),
  Inter_600SemiBold: require('@/assets/fonts/Inter_600SemiBold.ttf'),
  Inter_700Bold: require('@/assets/fonts/Inter_700Bold.ttf'),
  Inter_800ExtraBold: require('@/assets/fonts/Inter_800ExtraBold.ttf'),
  ...Ionicons.font,
};

export function RootLayout(): ReactNode {
  return (
    <MemberSessionProvider>
      <RootStack />
    </MemberSessionProvider>
  );
}

function RootStack(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isRestored, tokens, workspaceId } = useSession();
  const member = useMemberSession();
  const isReady = isRestored && member.isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="light" />
      <AppLockGate>
        <AppStack>
          <Stack.Protected guard={workspaceId !== null}>
            <Stack.Screen name="(workspace)" />
          </Stack.Protected>
          <Stack.Protected guard={tokens !== null && workspaceId === null}>
            <Stack.Screen name="workspaces" />
          </Stack.Protected>
          <Stack.Protected guard={tokens === null && member.session === null}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
          <Stack.Screen name="portal" />
        </AppStack>
      </AppLockGate>
      <ToastHost />
    </>
  );
}
