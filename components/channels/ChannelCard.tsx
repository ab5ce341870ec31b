import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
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

interface ChannelCardProps {
  connection: ChannelResponse;
  onPress?: () => void;
}

export function ChannelCard({ connection, onPress }: ChannelCardProps): ReactNode {
  const { t } = useTranslation('inbox');
  const { country } = useWorkspace();
  const { channel, status, accountName } = connection;
  const hasPhoneNumber = channel === 'sms' || channel === 'call';
  const account =
    hasPhoneNumber && accountName ? formatPhoneNumber(accountName, country) : accountName;
  return (
    <Card>
      <Row
        title={t(`channel.${channel}`)}
        subtitle={account ?? t(`channels.${channel}.summary`)}
        leading={<IconTile {...CHANNEL_STYLES[channel]} />}
        badge={<Badge label={t(`channels.status.${status}`)} tone={STATUS_TONES[status]} />}
        onPress={onPress}
      />
    </Card>
  );
}
