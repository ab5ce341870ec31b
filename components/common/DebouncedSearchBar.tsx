import { type ComponentProps, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';

import { SearchBar } from './SearchBar';

/**
 * Holds the typed text, so that a keystroke does not render the screen's list. It calls `onChange`
 * with the trimmed text once typing pauses. Setting `value` to "" clears it.
 */
export function DebouncedSearchBar({
  value,
  onChange,
  ...props
}: ComponentProps<typeof SearchBar>): ReactNode {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value === '') setText('');
  }

  const search = useDebouncedSearch(text);
  const reportSearch = useEffectEvent(onChange);
  useEffect(() => {
    reportSearch(search);
  }, [search]);

  return <SearchBar {...props} value={text} onChange={setText} />;
}
