import './global.css';
import './services/i18n';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './components/shell/AppProviders';
import type { SessionStore } from './services/api/sessionStore';
import type { Adapters } from './services/device/adapters';

const routes = require.context('./app');

void preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
  sessionStore: SessionStore;
}

export function App({ adapters, sessionStore }: AppProps): ReactNode {
  return (
    <AppProviders adapters={adapters} sessionStore={sessionStore}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
