import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { HeaderAction } from '@/components/detail/HeaderAction';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { useBulkActions } from './useBulkActions';
import type { SelectionControl } from './useContactSelection';

interface SelectionHeaderProps {
  selection: SelectionControl;
  matchCount: number | undefined;
}

export function SelectionHeader({ selection, matchCount }: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation('segments');
  const actions = useBulkActions(selection);
  const areAllSelected = selection.count === matchCount;
  const isDisabled = selection.count === 0 || actions.some((action) => action.isLoading);
  useAndroidBack(useIsFocused(), selection.stopSelecting);

  return (
    <>
      <TabHeader
        title={t('bulk.selected', { count: selection.count })}
        subtitle={matchCount ? t('bulk.total', { count: matchCount }) : undefined}
        actions={
          <>
            <Button
              label={t(areAllSelected ? 'bulk.selectNone' : 'bulk.selectAll')}
              variant="secondary"
              size="small"
              isDisabled={!matchCount}
              onPress={areAllSelected ? selection.selectNone : selection.selectAll}
            />
            <IconButton
              icon="close"
              label={t('bulk.stop')}
              variant="outlined"
              onPress={selection.stopSelecting}
            />
          </>
        }
      >
        <View className="-mx-2 flex-row">
          {actions.map((action) => (
            <HeaderAction key={action.label} {...action} isDisabled={isDisabled} />
          ))}
        </View>
      </TabHeader>
      {actions.map(({ label, sheet }) => (
        <Fragment key={label}>{sheet}</Fragment>
      ))}
    </>
  );
}
