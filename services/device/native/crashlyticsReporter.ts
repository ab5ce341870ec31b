import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/services/device/crashReporter';

interface HermesGlobal {
  HermesInternal?: {
    enablePromiseRejectionTracker?(options: {
      allRejections: boolean;
      onUnhandled: (id: number, reason: unknown) => void;
    }): void;
  };
}

/** Starts Crashlytics, which installs its own handler for uncaught exceptions. */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();

  // Crashlytics tracks rejections only in the `promise` polyfill, which Hermes does not use.
  (globalThis as HermesGlobal).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => {
      if (reason instanceof Error) recordError(crashlytics, reason);
    },
  });

  return {
    setUserId(userId) {
      // A report without the id is still useful, so a failure is ignored.
      setUserId(crashlytics, userId ?? '').catch(() => undefined);
    },
    recordError: (error) => recordError(crashlytics, error),
  };
}
