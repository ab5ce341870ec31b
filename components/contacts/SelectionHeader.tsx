import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TabHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { type BulkAction, useBulkActions } from './useBulkActions';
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
        <View className="flex-row">
          {actions.map((action) => (
            <BulkActionButton key={action.label} {...action} isDisabled={isDisabled} />
          ))}
        </View>
      </TabHeader>
      {actions.map(({ label, sheet }) => (
        <Fragment key={label}>{sheet}</Fragment>
      ))}
    </>
  );
}

function BulkActionButton({
  label,
  icon,
  tone,
  onPress,
  isLoading,
  isDisabled,
}: BulkAction & { isDisabled: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-[46px] min-w-11 flex-auto items-center justify-center gap-1 ${isDisabled && !isLoading ? 'opacity-40' : ''}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon name={icon} size={22} color={tone} />
      )}
      <AppText variant="badge" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}
