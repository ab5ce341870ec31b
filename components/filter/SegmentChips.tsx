import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleChip } from '@/components/common/Chip';
import type { SegmentResponse } from '@/services/api/generated';

interface SegmentChipsProps {
  segments: SegmentResponse[];
  selectedId: string | undefined;
  onSelect: (segmentId: string | undefined) => void;
}

export function SegmentChips({ segments, selectedId, onSelect }: SegmentChipsProps): ReactNode {
  const { t } = useTranslation('segments');
  return (
    <>
      <ToggleChip
        label={t('list.everyone')}
        isSelected={!selectedId}
        onPress={() => onSelect(undefined)}
      />
      {segments.map(({ id, name }) => (
        <ToggleChip
          key={id}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </>
  );
}
