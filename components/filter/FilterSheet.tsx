import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip, ChipGroup, RemovableChip } from '@/components/common/Chip';
import { Footnote } from '@/components/common/Section';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { ChipField, MultiChipField } from '@/components/form/ChipField';
import { Field } from '@/components/form/Field';
import { SwitchRow } from '@/components/form/SwitchRow';
import { SaveSegmentSheet } from '@/components/segments/SaveSegmentSheet';
import { TagPickerSheet } from '@/components/tags/TagPickerSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ContactSort, SegmentResponse } from '@/services/api/generated';
import { toggleItem } from '@/utils/arrays';
import { listStageOptions } from '@/utils/stages';

import {
  convertFilterToRuleSet,
  EMPTY_FILTER,
  isFilterEmpty,
  type ListFilter,
  SORTS,
} from './listFilter';
import { SegmentChips } from './SegmentChips';
import { useSegmentChoices } from './useSegmentChoices';

interface FilterSheetProps extends SheetControl {
  filter: ListFilter;
  search: string;
  onFilterChange: (filter: ListFilter) => void;
  sort: ContactSort;
  onSortChange: (sort: ContactSort) => void;
  matchCount: number | undefined;
  onSegmentSaved: (segment: SegmentResponse) => void;
}

/** Each choice applies at once, so closing the sheet loses nothing. */
export function FilterSheet({
  isOpen,
  onClose,
  filter,
  search,
  onFilterChange,
  sort,
  onSortChange,
  matchCount,
  onSegmentSaved,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['segments', 'contacts', 'common']);
  const tagSheet = useDisclosure();
  const saveSheet = useDisclosure();
  const segments = useSegmentChoices();
  const selectedSegment = segments.find(({ id }) => id === filter.segmentId);
  const ruleSet = convertFilterToRuleSet(filter, search, selectedSegment);

  function updateFilter(changes: Partial<ListFilter>): void {
    onFilterChange({ ...filter, ...changes });
  }

  function showSavedSegment(segment: SegmentResponse): void {
    saveSheet.onClose();
    onSegmentSaved(segment);
  }

  const footer = (
    <>
      <Button
        label={t('common:actions.clear')}
        variant="secondary"
        isDisabled={isFilterEmpty(filter)}
        onPress={() => onFilterChange(EMPTY_FILTER)}
      />
      <Button
        label={
          matchCount === undefined
            ? t('filter.apply')
            : t('filter.applyCount', { count: matchCount })
        }
        onPress={onClose}
      />
    </>
  );
  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('filter.title')} isTall footer={footer}>
        <ChipField
          label={t('filter.sort')}
          options={SORTS.map((value) => ({ value, label: t(`filter.sorts.${value}`) }))}
          value={sort}
          onChange={onSortChange}
        />
        <MultiChipField
          label={t('rules.fields.stage')}
          options={listStageOptions()}
          value={filter.stages}
          onChange={(stages) => updateFilter({ stages })}
        />
        <Field label={t('filter.tags')}>
          <ChipGroup>
            {filter.tags.map((tag) => (
              <RemovableChip
                key={tag}
                label={tag}
                onRemove={() => updateFilter({ tags: toggleItem(filter.tags, tag) })}
              />
            ))}
            <Chip
              label={t('rules.placeholders.tags')}
              icon="add"
              variant="dashed"
              onPress={tagSheet.onOpen}
            />
          </ChipGroup>
        </Field>
        {segments.length > 0 && (
          <Field label={t('segment.title')}>
            <ChipGroup>
              <SegmentChips
                segments={segments}
                selectedId={filter.segmentId}
                onSelect={(segmentId) => updateFilter({ segmentId })}
              />
            </ChipGroup>
          </Field>
        )}
        <Card>
          <SwitchRow
            label={t('rules.fields.followUpDue')}
            subtitle={t('filter.followUpHint')}
            value={filter.followUpDue}
            onChange={(followUpDue) => updateFilter({ followUpDue })}
          />
        </Card>
        <Button
          label={t('filter.saveAsSegment')}
          icon="bookmark-outline"
          variant="tinted"
          isDisabled={!ruleSet}
          onPress={() => {
            onClose();
            saveSheet.onOpen();
          }}
        />
        {!ruleSet && (
          <Footnote>
            {t('filter.saveHint', {
              context: selectedSegment?.match === 'any' ? 'any' : undefined,
            })}
          </Footnote>
        )}
      </Sheet>
      <TagPickerSheet
        {...tagSheet}
        title={t('filter.tags')}
        selectedNames={filter.tags}
        canCreate={false}
        onConfirm={(tags) => updateFilter({ tags })}
      />
      <SaveSegmentSheet
        {...saveSheet}
        ruleSet={ruleSet ?? { rules: [] }}
        onSaved={showSavedSegment}
      />
    </>
  );
}
