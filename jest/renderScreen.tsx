import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type MockAdapter from 'axios-mock-adapter';
import { ExpoRoot, usePathname } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { Text } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import { AppStack } from '@/components/shell/AppStack';
import { ToastHost } from '@/components/shell/ToastHost';
import { OfflineProvider } from '@/context/OfflineContext';
import { StoragePrefixContext, WorkspaceContext } from '@/context/WorkspaceContext';
import { browserAdapters } from '@/dev/browser';
import type { WorkspaceResponse } from '@/services/api/generated';
import { createQueryClient } from '@/services/api/queryClient';
import type { Adapters } from '@/services/device/adapters';

import { createTestSession, TEST_WORKSPACE_ID } from './testSession';

export const TEST_WORKSPACE: WorkspaceResponse = {
  id: TEST_WORKSPACE_ID,
  name: 'Northlight Coaching',
  timeZone: 'America/New_York',
  currency: 'USD',
  currencyExponent: 2,
  country: 'US',
  postalAddress: '',
  paymentAccountId: 'test_account',
  sendingNumber: null,
  senderEmail: null,
  createdAt: '2027-01-01T00:00:00Z',
  role: 'owner',
};

interface RenderOptions {
  /** Declares the server's responses. Any other request gets 404. */
  mockApi?: (server: MockAdapter) => void;
  adapters?: Partial<Adapters>;
  workspace?: Partial<WorkspaceResponse>;
}

/** Renders `element` in an open workspace. Navigating away shows the text "route: <path>". */
export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const queryClient = createQueryClient();
  const workspace = { ...TEST_WORKSPACE, ...options.workspace };

  function TestLayout() {
    return (
      <QueryClientProvider client={queryClient}>
        <StoragePrefixContext value="test/">
          <WorkspaceContext value={workspace}>
            <OfflineProvider>
              <BottomSheetModalProvider>
                <AppStack />
              </BottomSheetModalProvider>
            </OfflineProvider>
            <ToastHost />
          </WorkspaceContext>
        </StoragePrefixContext>
      </QueryClientProvider>
    );
  }

  const routes = {
    './_layout.tsx': TestLayout,
    './index.tsx': () => element,
    './[...path].tsx': OtherRoute,
  };
  return { ...(await renderRoutes(routes, options)), queryClient };
}

/** Renders `routes`, which are keyed by file path, for a signed-in user. */
export async function renderRoutes(
  routes: Record<string, ComponentType>,
  { mockApi, adapters }: Omit<RenderOptions, 'workspace'>,
) {
  const { sessionStore, server } = await createTestSession();
  mockApi?.(server);
  await renderAsync(
    <AppProviders
      adapters={{ ...browserAdapters, apiUrl: '', ...adapters }}
      sessionStore={sessionStore}
    >
      <ExpoRoot context={createRouteContext(routes)} location="/" />
    </AppProviders>,
  );
  return { server, sessionStore };
}

function OtherRoute() {
  return <Text>route: {usePathname()}</Text>;
}

function createRouteContext(components: Record<string, ComponentType>) {
  return Object.assign((path: string) => ({ default: components[path] }), {
    keys: () => Object.keys(components),
    resolve: (path: string) => path,
    id: 'test',
  });
}
