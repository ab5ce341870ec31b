import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import Sortable from 'react-native-sortables';

import type { FunnelResponse, FunnelStatistics } from '@/services/api/generated';
import {
  getFunnelOptions,
  reorderPagesMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { playImpactHaptic } from '@/services/haptics';
import { moveItem } from '@/utils/moveItem';

import { StepCard } from './StepCard';

interface StepListProps {
  funnel: FunnelResponse;
  figuresByPageId: FunnelStatistics['figuresByPageId'] | undefined;
}

export function StepList({ funnel, figuresByPageId }: StepListProps): ReactNode {
  const queryClient = useQueryClient();
  const path = { funnel_id: funnel.id };
  const [failureCount, setFailureCount] = useState(0);
  const reordering = useMutation({
    ...reorderPagesMutation(),
    onSuccess: (reordered) =>
      queryClient.setQueryData(getFunnelOptions({ path }).queryKey, reordered),
    onError: () => setFailureCount((count) => count + 1),
  });

  function moveStep(fromIndex: number, toIndex: number): void {
    const pageIds = moveItem(funnel.steps, fromIndex, toIndex).map(({ id }) => id);
    if (fromIndex !== toIndex) reordering.mutate({ path, body: { pageIds } });
  }

  return (
    <Sortable.Grid
      // The grid keeps a dragged order until it is mounted again.
      key={failureCount}
      data={funnel.steps}
      rowGap={8}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      overDrag="vertical"
      onDragStart={playImpactHaptic}
      onDragEnd={({ fromIndex, toIndex }) => moveStep(fromIndex, toIndex)}
      renderItem={({ item: step }) => (
        <StepCard
          step={step}
          stepCount={funnel.stepCount}
          figures={figuresByPageId?.[step.id]}
          onMove={(toIndex) => moveStep(step.order, toIndex)}
        />
      )}
    />
  );
}
