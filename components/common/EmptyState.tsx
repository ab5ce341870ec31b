import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import type { Tone } from '@/utils/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** A centered message. Put it in a ScreenScroll or pass it to a PagedList. */
export function EmptyState({
  icon,
  tone = 'blue',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 rounded-full border border-border bg-card p-4">
        <View
          className="h-[76px] w-[76px] items-center justify-center rounded-full"
          style={{ backgroundColor: useColors()[`${tone}-tint`] }}
        >
          <Icon name={icon} size={34} color={tone} />
        </View>
      </View>
      <AppText variant="heading" role="heading" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="max-w-80 text-center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-2 min-w-40" />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </View>
  );
}

export function NoSearchResults({
  search,
  onClear,
}: {
  search: string;
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="slate"
      title={t('states.noResultsTitle', { search })}
      message={t('states.noResultsMessage')}
      action={{ label: t('clearSearch'), variant: 'tinted', onPress: onClear }}
    />
  );
}
