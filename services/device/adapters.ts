import type { ComponentType } from 'react';

import type { PortalSession } from '@/services/api/generated';

import type { AddressBook } from './addressBook';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { Files } from './files';
import type { Notifications } from './notifications';
import type { Passkeys } from './passkeys';
import type { TokenStore } from './tokenStore';
import type { Voice } from './voice';
import type { WebViewProps } from './webView';

/** The server address and device capabilities that an entry point passes to App. */
export interface Adapters {
  apiUrl: string;
  addressBook: AddressBook;
  /** Without it, Settings has no Plan row. */
  billing?: Billing;
  biometrics: Biometrics;
  crashReporter?: CrashReporter;
  dateTimePicker: DateTimePicker;
  files: Files;
  memberTokenStore: TokenStore<PortalSession>;
  notifications: Notifications;
  passkeys: Passkeys;
  tokenStore: TokenStore;
  voice: Voice;
  WebView: ComponentType<WebViewProps>;
}
