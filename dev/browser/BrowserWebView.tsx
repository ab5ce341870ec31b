import type { ReactNode } from 'react';

import type { WebViewProps } from '@/services/device/webView';

export function BrowserWebView({ title, source }: WebViewProps): ReactNode {
  const content =
    'uri' in source
      ? { src: source.uri }
      : { srcDoc: source.html.replace('<head>', `<head><base href="${source.baseUrl}">`) };
  return <iframe title={title} {...content} style={{ flex: 1, width: '100%', border: 0 }} />;
}
