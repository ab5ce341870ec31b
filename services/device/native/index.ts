import type { Adapters } from '@/services/device/adapters';

import { nativeAddressBook } from './nativeAddressBook';
import { nativeDateTimePicker } from './nativeDateTimePicker';
import { nativeFiles } from './nativeFiles';
import { nativeNotifications } from './nativeNotifications';
import { NativeWebView } from './NativeWebView';
import { secureTokenStore } from './secureTokenStore';

export const nativeAdapters = {
  addressBook: nativeAddressBook,
  dateTimePicker: nativeDateTimePicker,
  files: nativeFiles,
  notifications: nativeNotifications,
  tokenStore: secureTokenStore,
  WebView: NativeWebView,
} satisfies Partial<Adapters>;
