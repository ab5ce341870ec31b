import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  buildFilterParams,
  DEFAULT_SORT,
  type FilterParams,
  isFilterEmpty,
  type ListFilter,
  parseFilterParams,
} from '@/components/filter/listFilter';
import { useContactCount } from '@/hooks/useContactCount';
import { useStableValue } from '@/hooks/useStableValue';
import type { ContactSort } from '@/services/api/generated';

export const VIEW_NAMES = ['all', 'board', 'segments', 'tags'] as const;

type ViewName = (typeof VIEW_NAMES)[number];

export interface ContactsView {
  name: ViewName;
  setName: (name: ViewName) => void;
  setSearch: (search: string) => void;
  filter: ListFilter;
  /** Also switches to the list. */
  setFilter: (filter: ListFilter) => void;
  sort: ContactSort;
  setSort: (sort: ContactSort) => void;
  /** The filter and the search. It keeps its identity until either changes. */
  criteria: ListFilter & { search: string };
  hasCriteria: boolean;
  matchCount: number | undefined;
}

/** What the Contacts tab shows. The view and filter are route params, so a link can set them. */
export function useContactsView(): ContactsView {
  const params = useLocalSearchParams<FilterParams & { view?: string }>();
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState(DEFAULT_SORT);
  const filter = parseFilterParams(params);
  const criteria = useStableValue({ ...filter, search });
  const hasCriteria = search !== '' || !isFilterEmpty(filter);
  const matchCount = useContactCount(hasCriteria ? criteria : undefined);

  return {
    name: VIEW_NAMES.find((name) => name === params.view) ?? 'all',
    setName: (view) => {
      setSearch('');
      router.setParams({ view });
    },
    setSearch,
    filter,
    setFilter: (changedFilter) =>
      router.setParams({ view: 'all', ...buildFilterParams(changedFilter) }),
    sort,
    setSort,
    criteria,
    hasCriteria,
    matchCount,
  };
}
