import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar, RemovableChip } from '@/components/common/Chip';
import { useContactCount } from '@/hooks/useContactCount';
import { toggleItem } from '@/utils/arrays';

import { isFilterEmpty, type ListFilter } from './listFilter';
import { SegmentChips } from './SegmentChips';
import { useSegmentChoices } from './useSegmentChoices';

interface FilterBarProps {
  filter: ListFilter;
  onChange: (filter: ListFilter) => void;
  onOpenSheet: () => void;
}

/** One line of chips: the saved segments, or the criteria in use once there are any. */
export function FilterBar({ filter, onChange, onOpenSheet }: FilterBarProps): ReactNode {
  const { t } = useTranslation(['segments', 'contacts']);
  const { segmentId, stages, tags, followUpDue } = filter;
  const segments = useSegmentChoices();
  const contactCount = useContactCount();

  function updateFilter(changes: Partial<ListFilter>): void {
    onChange({ ...filter, ...changes });
  }

  if (isFilterEmpty(filter) && contactCount === 0) return null;
  if (isFilterEmpty(filter))
    return (
      <ChipBar key="segments">
        <SegmentChips
          segments={segments}
          selectedId={segmentId}
          onSelect={(id) => updateFilter({ segmentId: id })}
        />
        <Chip
          label={t('segment.new')}
          icon="add"
          variant="dashed"
          onPress={() => router.push('/segment/new')}
        />
      </ChipBar>
    );
  return (
    <ChipBar key="criteria">
      {segmentId && (
        <RemovableChip
          label={segments.find(({ id }) => id === segmentId)?.name ?? t('segment.title')}
          onRemove={() => updateFilter({ segmentId: undefined })}
        />
      )}
      {stages.map((stage) => (
        <RemovableChip
          key={stage}
          label={t(`contacts:stages.${stage}`)}
          onRemove={() => updateFilter({ stages: toggleItem(stages, stage) })}
        />
      ))}
      {tags.map((tag) => (
        <RemovableChip
          key={tag}
          label={tag}
          onRemove={() => updateFilter({ tags: toggleItem(tags, tag) })}
        />
      ))}
      {followUpDue && (
        <RemovableChip
          label={t('rules.fields.followUpDue')}
          onRemove={() => updateFilter({ followUpDue: false })}
        />
      )}
      <Chip label={t('filter.add')} icon="add" variant="dashed" onPress={onOpenSheet} />
    </ChipBar>
  );
}
