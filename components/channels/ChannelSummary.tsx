import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ChannelResponse, ChannelStatus } from '@/services/api/generated';
import { formatPhoneNumber } from '@/utils/phoneNumbers';
import type { Tone } from '@/utils/theme';

import { CHANNEL_STYLES } from './channelStyles';

const STATUS_TONES: Record<ChannelStatus, Tone> = {
  unavailable: 'slate',
  not_connected: 'slate',
  connected: 'green',
  error: 'red',
};

export function ChannelSummary({ connection }: { connection: ChannelResponse }): ReactNode {
  const { t } = useTranslation('inbox');
  const { country } = useWorkspace();
  const { channel, status, accountName } = connection;
  const hasPhoneNumber = channel === 'sms' || channel === 'call';
  const account =
    hasPhoneNumber && accountName ? formatPhoneNumber(accountName, country) : accountName;
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <IconTile {...CHANNEL_STYLES[channel]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="row">{t(`channel.${channel}`)}</AppText>
          <Badge label={t(`channels.status.${status}`)} tone={STATUS_TONES[status]} />
        </View>
        <AppText variant="secondary" numberOfLines={2}>
          {account ?? t(`channels.${channel}.summary`)}
        </AppText>
      </View>
    </View>
  );
}
