import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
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

const FONT_ASSETS = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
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
