export interface WebViewProps {
  title: string;
  source: { uri: string } | { html: string; baseUrl: string };
}
