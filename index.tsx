import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './App';
import { startAppRuntime } from './services/appRuntime';
import type { Adapters } from './services/device/adapters';
import type { CrashReporter } from './services/device/crashReporter';
import { nativeAdapters } from './services/device/native';
import { registerBackgroundTask } from './services/device/native/backgroundTask';
import type * as CrashlyticsModule from './services/device/native/crashlyticsReporter';
import { nativeVoice } from './services/device/native/nativeVoice';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string')
  throw new Error('LARKLINE_API_URL was not set when the app was built');

function loadCrashReporter(): CrashReporter | undefined {
  if (!Constants.expoConfig?.extra?.hasFirebase) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Firebase throws on import in a build that does not link it
  const crashlytics: typeof CrashlyticsModule = require('./services/device/native/crashlyticsReporter');
  return crashlytics.createCrashlyticsReporter();
}

const adapters: Adapters = {
  ...nativeAdapters,
  apiUrl,
  crashReporter: loadCrashReporter(),
  voice: nativeVoice,
};
const { sessionStore, syncNotifications } = startAppRuntime(adapters);

void registerBackgroundTask(syncNotifications);
registerRootComponent(() => <App adapters={adapters} sessionStore={sessionStore} />);
