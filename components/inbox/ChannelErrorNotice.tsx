import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { listChannelsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Warns that the Inbox may be incomplete while a channel has an error. */
export function ChannelErrorNotice(): ReactNode {
  const { t } = useTranslation('inbox');
  const failing = useQuery(listChannelsOptions()).data?.items.find(
    ({ status }) => status === 'error',
  );
  if (!failing) return null;
  return (
    <View className="px-4 pt-2">
      <Notice
        tone="red"
        icon="alert-circle-outline"
        message={t('list.channelError', { channel: t(`channel.${failing.channel}`) })}
        action={{ label: t('list.review'), onPress: () => router.push('/settings/channels') }}
      />
    </View>
  );
}
