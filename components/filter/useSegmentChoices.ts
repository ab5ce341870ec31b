import { useQuery } from '@tanstack/react-query';

import type { SegmentResponse } from '@/services/api/generated';
import {
  getSegmentOptions,
  listSegmentsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

/** Returns the first page of segments, and the segment `selectedId` if it is on a later page. */
export function useSegmentChoices(selectedId = ''): SegmentResponse[] {
  const firstPage = useQuery(listSegmentsOptions()).data;
  const segments = firstPage?.items ?? [];
  const isOnLaterPage =
    Boolean(selectedId && firstPage?.nextCursor) && !segments.some(({ id }) => id === selectedId);
  const selected = useQuery({
    ...getSegmentOptions({ path: { segment_id: selectedId } }),
    enabled: isOnLaterPage,
  });
  return isOnLaterPage && selected.data ? [selected.data, ...segments] : segments;
}
