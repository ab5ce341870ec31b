import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { useColors } from '@/context/ThemeContext';

/** A stack whose screens draw their own headers. */
export function AppStack({ children }: PropsWithChildren): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().page } }}
    >
      {children}
    </Stack>
  );
}
