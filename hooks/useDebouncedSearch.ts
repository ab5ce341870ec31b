import { useDebounce } from 'use-debounce';

const SEARCH_DELAY_MS = 200;

/** Returns the trimmed `text` once typing pauses. Clearing takes effect at once. */
export function useDebouncedSearch(text: string): string {
  const [search] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  return text === '' ? '' : search;
}
