import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { NoFilterResults } from '@/components/common/NoFilterResults';
import type { Channel, InboxFilter } from '@/services/api/generated';
import { listChannelsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

interface EmptyInboxProps {
  filter: InboxFilter;
  channel?: Channel;
  onClearFilters: () => void;
  onNewMessage: () => void;
}

export function EmptyInbox({
  filter,
  channel,
  onClearFilters,
  onNewMessage,
}: EmptyInboxProps): ReactNode {
  const { t } = useTranslation('inbox');
  const connections = useQuery(listChannelsOptions()).data?.items;

  if (channel || filter !== 'open')
    return (
      <NoFilterResults
        title={t(`filter.${filter}.empty`)}
        message={
          channel ? t('empty.inChannel', { channel: t(`channel.${channel}`) }) : t('empty.filtered')
        }
        clearLabel={t('empty.clearFilters')}
        onClear={onClearFilters}
      />
    );
  if (connections?.every(({ connectedAt }) => !connectedAt))
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('empty.setUpTitle')}
        message={t('empty.setUpMessage')}
        action={{
          label: t('empty.connect'),
          icon: 'link',
          onPress: () => router.push('/settings/channels'),
        }}
      />
    );
  return (
    <EmptyState
      icon="checkmark-done"
      tone="green"
      title={t('empty.caughtUpTitle')}
      message={t('empty.caughtUpMessage')}
      action={{ label: t('empty.write'), icon: 'create-outline', onPress: onNewMessage }}
    />
  );
}
