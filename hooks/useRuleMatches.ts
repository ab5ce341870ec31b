import {
  type InfiniteData,
  keepPreviousData,
  type QueryFunctionContext,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import {
  type CountResponse,
  countSegment,
  type RuleSet,
  searchContacts,
  type SearchContactsData,
  type SearchContactsResponse,
} from '@/services/api/generated';

import { usePagedQuery } from './usePagedQuery';
import { useStableValue } from './useStableValue';

const EDIT_DELAY_MS = 250;
const TOPICS = ['contacts', 'timeline'];

type SearchKey = [Pick<SearchContactsData, 'body' | 'query'> & { tags: string[] }];

export interface RuleMatches {
  countQuery: UseQueryResult<CountResponse>;
  contactsQuery: UseInfiniteQueryResult<InfiniteData<SearchContactsResponse>>;
}

/** Follows the contacts that match unsaved rules. POST routes have no generated query options. */
export function useRuleMatches(ruleSet: RuleSet): RuleMatches {
  const [rules] = useDebounce(useStableValue(ruleSet), EDIT_DELAY_MS);
  const countQuery = useQuery({
    queryKey: [{ _id: 'countSegment', tags: TOPICS, body: rules }],
    queryFn: async ({ signal }) => (await countSegment({ body: rules, signal })).data,
    placeholderData: keepPreviousData,
  });
  const queryKey: SearchKey = [{ tags: TOPICS, body: { rules } }];
  const contactsQuery = usePagedQuery(
    { queryKey, queryFn: fetchMatchingContacts },
    { keepsPreviousData: true },
  );
  return { countQuery, contactsQuery };
}

async function fetchMatchingContacts({
  queryKey: [{ body, query }],
  signal,
}: QueryFunctionContext<SearchKey>): Promise<SearchContactsResponse> {
  return (await searchContacts({ body, query, signal })).data;
}
