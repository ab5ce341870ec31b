import type { ComponentType } from 'react';

import type { AddressBook } from './addressBook';
import type { DateTimePicker } from './dateTimePicker';
import type { Files } from './files';
import type { Notifications } from './notifications';
import type { TokenStore } from './tokenStore';
import type { WebViewProps } from './webView';

/** The server address and device capabilities that an entry point passes to App. */
export interface Adapters {
  apiUrl: string;
  addressBook: AddressBook;
  dateTimePicker: DateTimePicker;
  files: Files;
  notifications: Notifications;
  tokenStore: TokenStore;
  WebView: ComponentType<WebViewProps>;
}
