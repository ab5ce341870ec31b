import { fakeAddressBook } from '@/dev/addressBook.fake';
import { FakeNotifications } from '@/dev/notifications.fake';
import type { Adapters } from '@/services/device/adapters';

import { browserDateTimePicker } from './browserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserTokenStore } from './browserTokenStore';
import { BrowserWebView } from './BrowserWebView';

export const browserAdapters = {
  addressBook: fakeAddressBook,
  dateTimePicker: browserDateTimePicker,
  files: browserFiles,
  notifications: new FakeNotifications(),
  tokenStore: browserTokenStore,
  WebView: BrowserWebView,
} satisfies Partial<Adapters>;
