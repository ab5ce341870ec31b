import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState, useEffect } from 'react';

import { useStoragePrefix } from '@/context/WorkspaceContext';

const MAX_SEARCH_COUNT = 6;

export interface RecentSearches {
  searches: string[];
  addSearch: (search: string) => void;
  clearSearches: () => void;
}

/** The user's latest searches in this workspace, newest first. They stay on the device. */
export function useRecentSearches(): RecentSearches {
  const storageKey = `${useStoragePrefix()}recentSearches`;
  const [searches, setSearches] = useState<string[]>([]);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((json) => setSearches(JSON.parse(json ?? '[]')));
  }, [storageKey]);

  function saveSearches(changedSearches: string[]): void {
    setSearches(changedSearches);
    void AsyncStorage.setItem(storageKey, JSON.stringify(changedSearches));
  }

  return {
    searches,
    addSearch: (search) =>
      saveSearches([...new Set([search, ...searches])].slice(0, MAX_SEARCH_COUNT)),
    clearSearches: () => saveSearches([]),
  };
}
