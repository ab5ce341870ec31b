import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import { listChannelsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { ChannelSummary } from './ChannelSummary';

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
              <Touchable
                key={connection.channel}
                disabled={!isOwner}
                onPress={() => router.push(`/settings/channels/${connection.channel}`)}
              >
                <Card className="flex-row items-center gap-2 p-3.5">
                  <ChannelSummary connection={connection} />
                  {isOwner && <Icon name="chevron-forward" size={18} color="muted" />}
                </Card>
              </Touchable>
            ))}
            <Notice tone="blue" icon="information-circle-outline" message={t('automatedMail')} />
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}
