import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData } from '@tanstack/react-query';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getQueryParameters } from '@/services/api/queryClient';

import { readEntries } from './storage';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage row over about 2 MB.
const MAX_STORED_PAGE_COUNT = 2;
const STORED_TOPICS = [
  'automations',
  'bookings',
  'campaigns',
  'contacts',
  'courses',
  'forms',
  'funnels',
  'inbox',
  'payments',
  'timeline',
  'workspace',
];

type StoragePersister = ReturnType<typeof experimental_createQueryPersister<string>>;

/** Returns a persister that stores each query of STORED_TOPICS, except searches, under its own key. */
export function createQueryPersister(storagePrefix: string): StoragePersister {
  const prefix = `${storagePrefix}query`;
  return experimental_createQueryPersister({
    prefix,
    maxAge: MAX_AGE_MS,
    // A response stored by an earlier release may lack fields that this one reads.
    buster: Constants.expoConfig?.version,
    refetchOnRestore: 'always',
    serialize: (query) => JSON.stringify(truncatePages(query)),
    storage: {
      getItem: AsyncStorage.getItem,
      setItem: AsyncStorage.setItem,
      removeItem: AsyncStorage.removeItem,
      entries: () => readEntries(prefix),
    },
    filters: {
      predicate: (query) => {
        const { tags = [], body, query: parameters } = getQueryParameters(query);
        const isSearch = Boolean(body ?? parameters?.search);
        return !isSearch && tags.some((tag) => STORED_TOPICS.includes(tag));
      },
    },
  });
}

function truncatePages(query: PersistedQuery): PersistedQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return query;
  const data = {
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data } };
}
