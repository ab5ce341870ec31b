import { type ReactNode, useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useColors } from '@/context/ThemeContext';

import { ErrorState } from './ErrorState';
import { ScreenScroll } from './Screen';

interface WebPageProps {
  title: string;
  url: string;
  /** Completes "We couldn't load …". */
  subject: string;
}

/** Fills the area below a header with the page at `url`, or with an error. */
export function WebPage({ title, url, subject }: WebPageProps): ReactNode {
  const { WebView } = useAdapters();
  const colors = useColors();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (failedUrl === url)
    return (
      <ScreenScroll>
        <ErrorState error={null} subject={subject} onRetry={() => setFailedUrl(null)} />
      </ScreenScroll>
    );
  return (
    <WebView
      title={title}
      source={{ uri: url }}
      backgroundColor={colors.page}
      onError={() => setFailedUrl(url)}
    />
  );
}
