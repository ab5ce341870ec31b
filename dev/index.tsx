import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { startAppRuntime } from '@/services/appRuntime';
import type { Adapters } from '@/services/device/adapters';
import { nativeAdapters } from '@/services/device/native';

import { FakeBilling } from './billing.fake';
import { browserAdapters } from './browser';
import { installBrowserPolyfills } from './browser/polyfills';
import { FakeVoice } from './voice.fake';

const API_PORT = 8000;
const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle. Playwright stores its own API address. */
function getApiUrl(): string {
  if (isBrowser)
    return localStorage.getItem('dev/apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${API_PORT}`;
}

if (isBrowser) installBrowserPolyfills();

const adapters: Adapters = {
  ...(isBrowser ? browserAdapters : nativeAdapters),
  apiUrl: getApiUrl(),
  billing: new FakeBilling(),
  voice: new FakeVoice(),
};
const { sessionStore } = startAppRuntime(adapters);

// The debugger console and Playwright control the fakes: `devAdapters.billing.outcome = 'fail'`.
Object.assign(globalThis, { devAdapters: adapters });

registerRootComponent(() => <App adapters={adapters} sessionStore={sessionStore} />);
