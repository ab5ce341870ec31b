import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AdaptersContext } from '@/context/AdaptersContext';
import { SessionContext } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeContext';
import type { SessionStore } from '@/services/api/sessionStore';
import type { Adapters } from '@/services/device/adapters';

interface AppProvidersProps extends PropsWithChildren {
  adapters: Adapters;
  sessionStore: SessionStore;
}

export function AppProviders({ adapters, sessionStore, children }: AppProvidersProps): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <SessionContext value={sessionStore}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SessionContext>
    </AdaptersContext>
  );
}
