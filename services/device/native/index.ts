import type { Adapters } from '@/services/device/adapters';

import { nativeAddressBook } from './nativeAddressBook';
import { nativeBiometrics } from './nativeBiometrics';
import { nativeDateTimePicker } from './nativeDateTimePicker';
import { nativeFiles } from './nativeFiles';
import { nativeNotifications } from './nativeNotifications';
import { nativePasskeys } from './nativePasskeys';
import { NativeWebView } from './NativeWebView';
import { secureMemberTokenStore, secureTokenStore } from './secureTokenStore';

export const nativeAdapters = {
  addressBook: nativeAddressBook,
  biometrics: nativeBiometrics,
  dateTimePicker: nativeDateTimePicker,
  files: nativeFiles,
  memberTokenStore: secureMemberTokenStore,
  notifications: nativeNotifications,
  passkeys: nativePasskeys,
  tokenStore: secureTokenStore,
  WebView: NativeWebView,
} satisfies Partial<Adapters>;
