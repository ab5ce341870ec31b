import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';

interface NoFilterResultsProps {
  title: string;
  message: string;
  clearLabel: string;
  onClear: () => void;
}

export function NoFilterResults({
  clearLabel,
  onClear,
  ...texts
}: NoFilterResultsProps): ReactNode {
  return (
    <EmptyState
      {...texts}
      icon="filter-outline"
      tone="slate"
      action={{ label: clearLabel, variant: 'tinted', onPress: onClear }}
    />
  );
}
