import { useAllPages } from '@/hooks/useAllPages';
import type { SegmentResponse } from '@/services/api/generated';
import { listSegmentsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useSegmentChoices(): SegmentResponse[] {
  return useAllPages(listSegmentsOptions()).data ?? [];
}
