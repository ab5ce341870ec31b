import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Channel, ChannelResponse } from '@/services/api/generated';
import { getChannelOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/utils/dates';

import { ChannelCard } from './ChannelCard';
import { CHANNEL_STYLES } from './channelStyles';
import { ConnectionActions } from './ConnectionActions';
import { describeDeliveryError } from './deliveryErrors';

const FACTS = [
  { name: 'receiving', icon: 'arrow-down-circle-outline' },
  { name: 'sending', icon: 'arrow-up-circle-outline' },
  { name: 'rules', icon: 'shield-checkmark-outline' },
] as const;

export function ChannelScreen(): ReactNode {
  const { t } = useTranslation('inbox');
  const { channel } = useLocalSearchParams<{ channel: Channel }>();
  const query = useQuery(getChannelOptions({ path: { channel } }));
  return (
    <Screen>
      <StackHeader title={t(`channel.${channel}`)} subtitle={t('channels.title')} />
      <QueryContent query={query} subject={t('channels.subject')}>
        {(connection) => <ChannelDetails channel={channel} connection={connection} />}
      </QueryContent>
    </Screen>
  );
}

interface ChannelDetailsProps {
  channel: Channel;
  connection: ChannelResponse;
}

function ChannelDetails({ channel, connection }: ChannelDetailsProps): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'channels' });
  const { timeZone } = useWorkspace();
  const { status, lastErrorCode, lastErrorAt, connectedAt } = connection;
  return (
    <>
      <ScreenScroll>
        <ChannelCard connection={connection} />
        {status === 'unavailable' && (
          <Notice tone="amber" icon="construct-outline" message={t('unavailable')} />
        )}
        {lastErrorAt && (
          <Notice
            tone="red"
            icon="alert-circle-outline"
            title={t('lastError', { time: formatDateTime(lastErrorAt, timeZone) })}
            message={describeDeliveryError(lastErrorCode)}
          />
        )}
        <Section title={t('howItWorks')}>
          <RowGroup>
            {FACTS.map(({ name, icon }) => (
              <View key={name} className="flex-row gap-3 p-3.5">
                <Icon name={icon} size={22} color={CHANNEL_STYLES[channel].tone} />
                <AppText color="secondary" className="flex-1">
                  {t(`${channel}.${name}`)}
                </AppText>
              </View>
            ))}
          </RowGroup>
        </Section>
        {connectedAt && <ConnectionActions channel={channel} />}
      </ScreenScroll>
      {status !== 'unavailable' && (
        <ScreenFooter>
          <Button
            label={t(status === 'connected' ? `${channel}.change` : `action.${status}`)}
            variant={status === 'connected' ? 'secondary' : 'primary'}
            onPress={() => router.push(`/settings/channels/${channel}/connect`)}
          />
        </ScreenFooter>
      )}
    </>
  );
}
