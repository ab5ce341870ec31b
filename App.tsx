import './global.css';
import './services/i18n';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { AppProviders } from './components/shell/AppProviders';
import { observeConnectivity } from './services/api/connectivity';
import { configureHttpClient } from './services/api/httpClient';
import { SessionStore } from './services/api/sessionStore';
import type { Adapters } from './services/device/adapters';

const routes = require.context('./app');

void preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const [sessionStore] = useState(() => new SessionStore(adapters.tokenStore));

  useEffect(() => {
    configureHttpClient(adapters.apiUrl, sessionStore);
    void observeConnectivity().then(() => sessionStore.restoreSession());
  }, [adapters.apiUrl, sessionStore]);

  return (
    <AppProviders adapters={adapters} sessionStore={sessionStore}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
