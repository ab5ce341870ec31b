import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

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
  const { queryKey } = getFunnelOptions({ path });
  const reordering = useMutation({ ...reorderPagesMutation(), scope: { id: funnel.id } });

  /** Shows the order at once. The saved order returns if the server refuses it. */
  function saveOrder(steps: FunnelResponse['steps']): void {
    const numberedSteps = steps.map((step, order) => ({ ...step, order }));
    queryClient.setQueryData(queryKey, { ...funnel, steps: numberedSteps });
    reordering.mutate(
      { path, body: { pageIds: steps.map(({ id }) => id) } },
      {
        onError: () => {
          queryClient.setQueryData(queryKey, funnel);
          void queryClient.invalidateQueries({ queryKey });
        },
      },
    );
  }

  return (
    <SortableList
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
