import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './App';
import type { Adapters } from './services/device/adapters';
import { nativeAdapters } from './services/device/native';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string')
  throw new Error('LARKLINE_API_URL was not set when the app was built');

const adapters: Adapters = { ...nativeAdapters, apiUrl };

registerRootComponent(() => <App adapters={adapters} />);
