import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/common/Chip';

const MAX_VISIBLE_TAG_COUNT = 6;

interface TagChipsProps {
  names: string[];
  /** Opens the tag picker, which shows every selected tag. */
  onEdit: () => void;
}

export function TagChips({ names, onEdit }: TagChipsProps): ReactNode {
  const { t } = useTranslation('contacts');
  const hiddenCount = names.length - MAX_VISIBLE_TAG_COUNT;
  return (
    <ChipGroup>
      {names.slice(0, MAX_VISIBLE_TAG_COUNT).map((name) => (
        <Chip key={name} label={name} onPress={onEdit} />
      ))}
      {hiddenCount > 0 && (
        <Chip label={t('tags.more', { count: hiddenCount })} variant="tinted" onPress={onEdit} />
      )}
      <Chip
        label={t('tags.add')}
        aria-label={t('tags.addLabel')}
        icon="add"
        variant="dashed"
        onPress={onEdit}
      />
    </ChipGroup>
  );
}
