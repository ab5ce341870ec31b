import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/AddButton';
import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import { ChipGroup, RemovableChip } from '@/components/common/Chip';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Notice } from '@/components/common/Notice';
import { SearchBar } from '@/components/common/SearchBar';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { useTagSearch } from '@/hooks/useTagSearch';
import { formatCount } from '@/utils/numbers';
import { hasTagName, toggleTagName } from '@/utils/tags';

interface TagChoicesProps {
  selectedNames: string[];
  canCreate: boolean;
  onChange: (names: string[]) => void;
  onSearchChange?: (text: string) => void;
}

export function TagChoices({
  selectedNames,
  canCreate,
  onChange,
  onSearchChange,
}: TagChoicesProps): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const [search, setSearch] = useState('');
  const { tags, isError } = useTagSearch(search);
  const typedName = search.trim();
  const knownNames = [...selectedNames, ...(tags ?? []).map((tag) => tag.name)];
  const isNewName = typedName !== '' && !hasTagName(knownNames, typedName);

  function changeSearch(text: string): void {
    setSearch(text);
    onSearchChange?.(text);
  }

  function toggleTag(name: string): void {
    onChange(toggleTagName(selectedNames, name));
    changeSearch('');
  }

  return (
    <>
      <SearchBar
        value={search}
        onChange={changeSearch}
        placeholder={t(canCreate ? 'tags.searchOrCreate' : 'tags.search')}
      />
      {isNewName && canCreate && (
        <AddButton
          label={t('tags.createNamed', { name: typedName })}
          onPress={() => toggleTag(typedName)}
        />
      )}
      {isNewName && !canCreate && tags?.length === 0 && (
        <Notice
          tone="slate"
          icon="search"
          message={t('common:states.noResultsTitle', { search: typedName })}
        />
      )}
      {selectedNames.length > 0 && (
        <ChipGroup>
          {selectedNames.map((name) => (
            <RemovableChip key={name} label={name} onRemove={() => toggleTag(name)} />
          ))}
        </ChipGroup>
      )}
      {!tags && isError && (
        <Notice tone="amber" icon="cloud-offline-outline" message={t('tags.pickerError')} />
      )}
      {!tags && !isError && (
        <Skeleton>
          <SkeletonRows rowCount={3} />
        </Skeleton>
      )}
      {tags && knownNames.length === 0 && typedName === '' && (
        <Notice
          tone="blue"
          icon="pricetags"
          message={t(canCreate ? 'tags.pickerEmpty' : 'tags.none')}
        />
      )}
      {tags && tags.length > 0 && (
        <RowGroup>
          {tags.map((tag) => (
            <ChoiceRow
              key={tag.name}
              role="checkbox"
              title={tag.name}
              isSelected={hasTagName(selectedNames, tag.name)}
              onPress={() => toggleTag(tag.name)}
              trailing={<AppText variant="caption">{formatCount(tag.contactCount)}</AppText>}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
