export interface WebViewProps {
  title: string;
  source: { uri: string } | { html: string; baseUrl: string };
  /** Shown until the page has loaded. */
  backgroundColor?: string;
  /** Called when the page is unreachable or has an error status. */
  onError?: () => void;
}
