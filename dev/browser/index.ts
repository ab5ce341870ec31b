import { fakeAddressBook } from '@/dev/addressBook.fake';
import { FakeBiometrics } from '@/dev/biometrics.fake';
import { FakeNotifications } from '@/dev/notifications.fake';
import { FakeVoice } from '@/dev/voice.fake';
import type { Adapters } from '@/services/device/adapters';
import { nativePasskeys } from '@/services/device/native/nativePasskeys';

import { browserDateTimePicker } from './browserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserMemberTokenStore, browserTokenStore } from './browserTokenStore';
import { BrowserWebView } from './BrowserWebView';

export const browserAdapters = {
  addressBook: fakeAddressBook,
  biometrics: new FakeBiometrics(),
  dateTimePicker: browserDateTimePicker,
  files: browserFiles,
  memberTokenStore: browserMemberTokenStore,
  notifications: new FakeNotifications(),
  // react-native-passkeys calls the browser's WebAuthn API.
  passkeys: nativePasskeys,
  tokenStore: browserTokenStore,
  voice: new FakeVoice(),
  WebView: BrowserWebView,
} satisfies Partial<Adapters>;
