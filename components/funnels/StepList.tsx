import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import type { ScrollViewRef } from '@/components/common/Screen';
import { SortableList } from '@/components/common/SortableList';
import type { FunnelResponse, FunnelStatistics } from '@/services/api/generated';
import {
  getFunnelOptions,
  reorderPagesMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { moveItem } from '@/utils/moveItem';

import { StepCard } from './StepCard';

interface StepListProps {
  funnel: FunnelResponse;
  figuresByPageId: FunnelStatistics['figuresByPageId'] | undefined;
  scrollView: ScrollViewRef;
}

export function StepList({ funnel, figuresByPageId, scrollView }: StepListProps): ReactNode {
  const queryClient = useQueryClient();
  const path = { funnel_id: funnel.id };
  const [failureCount, setFailureCount] = useState(0);
  const reordering = useMutation({
    ...reorderPagesMutation(),
    onSuccess: (reordered) =>
      queryClient.setQueryData(getFunnelOptions({ path }).queryKey, reordered),
    onError: () => setFailureCount((count) => count + 1),
  });

  function saveOrder(steps: FunnelResponse['steps']): void {
    reordering.mutate({ path, body: { pageIds: steps.map(({ id }) => id) } });
  }

  return (
    <SortableList
      // The list keeps a dragged order until it is mounted again.
      key={failureCount}
      items={funnel.steps}
      getKey={({ id }) => id}
      scrollableRef={scrollView}
      onReorder={saveOrder}
      renderItem={(step) => (
        <StepCard
          step={step}
          stepCount={funnel.stepCount}
          figures={figuresByPageId?.[step.id]}
          onMove={(toIndex) => saveOrder(moveItem(funnel.steps, step.order, toIndex))}
        />
      )}
    />
  );
}
