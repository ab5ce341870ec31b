import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '@/services/device/webView';

/** Shows one site. A link to another origin opens in the browser. */
export function NativeWebView({ title, source }: WebViewProps): ReactNode {
  const { origin } = new URL('uri' in source ? source.uri : source.baseUrl);
  return (
    <WebView
      aria-label={title}
      source={source}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      startInLoadingState
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        const isInternal =
          isTopFrame === false || url.startsWith('about:') || new URL(url).origin === origin;
        if (!isInternal) void openURL(url);
        return isInternal;
      }}
    />
  );
}
