import { useAdapters } from '@/context/AdaptersContext';

/** Returns the absolute URL of a page's image, which is stored as a path if the server hosts it. */
export function useAssetUrl(url: string): string | null {
  const { apiUrl } = useAdapters();
  return url.startsWith('/') ? apiUrl + url : url || null;
}
