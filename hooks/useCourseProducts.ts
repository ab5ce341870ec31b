import { listCoursesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { QueryState } from '@/services/api/queryState';

import { useAllPages } from './useAllPages';

/** The courses that a checkout block can sell. */
export function useCourseProducts(): QueryState<
  { id: string; name: string; priceMinor: number }[]
> {
  const query = useAllPages(listCoursesOptions());
  const data = query.data?.flatMap(({ id, title, priceMinor, isPublished }) =>
    isPublished && priceMinor ? [{ id, name: title, priceMinor }] : [],
  );
  return { ...query, data };
}
