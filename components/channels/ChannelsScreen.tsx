import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { useWorkspace } from '@/context/WorkspaceContext';
import { listChannelsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { ChannelCard } from './ChannelCard';

export function ChannelsScreen(): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'channels' });
  const isOwner = useWorkspace().role === 'owner';
  const query = useQuery(listChannelsOptions());
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t('subtitle')} />
      <QueryContent query={query} subject={t('subject')}>
        {({ items }) => (
          <ScreenScroll>
            {!isOwner && (
              <Notice tone="amber" icon="lock-closed-outline" message={t('ownerOnly')} />
            )}
            {items.map((connection) => (
              <ChannelCard
                key={connection.channel}
                connection={connection}
                onPress={
                  isOwner
                    ? () => router.push(`/settings/channels/${connection.channel}`)
                    : undefined
                }
              />
            ))}
            <Notice tone="blue" icon="information-circle-outline" message={t('automatedMail')} />
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}
