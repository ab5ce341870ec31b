import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppStack } from '@/components/shell/AppStack';
import { useMemberSession, useMemberSessionStore } from '@/context/MemberSessionContext';

export function PortalLayout(): ReactNode {
  const { queryClient } = useMemberSessionStore();
  const isSignedIn = useMemberSession().session !== null;
  return (
    <QueryClientProvider client={queryClient}>
      <BottomSheetModalProvider>
        <AppStack>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="index" />
            <Stack.Screen name="course/[id]/index" />
            <Stack.Screen name="course/[id]/completed" />
            <Stack.Screen name="lesson/[id]" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </AppStack>
      </BottomSheetModalProvider>
    </QueryClientProvider>
  );
}
