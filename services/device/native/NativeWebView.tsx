import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '@/services/device/webView';

/** Shows one site. A link to another origin opens in the browser. */
export function NativeWebView({
  title,
  source,
  backgroundColor = 'white',
  onError,
}: WebViewProps): ReactNode {
  const { origin } = new URL('uri' in source ? source.uri : source.baseUrl);
  return (
    <WebView
      aria-label={title}
      source={source}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      style={{ backgroundColor }}
      startInLoadingState
      renderLoading={() => (
        <ActivityIndicator style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      )}
      onError={onError}
      onHttpError={onError}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        const isInternal =
          isTopFrame === false || url.startsWith('about:') || new URL(url).origin === origin;
        if (!isInternal) void openURL(url);
        return isInternal;
      }}
    />
  );
}
