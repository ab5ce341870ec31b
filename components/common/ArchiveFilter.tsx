import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from './FilterChips';

const FILTERS = ['active', 'archived'] as const;

interface ArchiveFilterProps {
  isArchived: boolean;
  onChange: (isArchived: boolean) => void;
}

export function ArchiveFilter({ isArchived, onChange }: ArchiveFilterProps): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'archiveFilter' });
  return (
    <FilterChips
      values={FILTERS}
      value={isArchived ? 'archived' : 'active'}
      onChange={(filter) => onChange(filter === 'archived')}
      getLabel={(filter) => t(filter)}
    />
  );
}
