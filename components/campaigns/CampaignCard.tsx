import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHANNEL_STYLES } from '@/components/channels/channelStyles';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';

import { describeCampaign } from './campaignText';
import type { CampaignProps } from './campaignValues';
import { SendProgress } from './SendProgress';

const STATUS_TONES = {
  draft: 'slate',
  scheduled: 'blue',
  overdue: 'red',
  sending: 'amber',
  sent: 'green',
  cancelled: 'slate',
  notStarted: 'red',
} as const;

export function CampaignCard({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns');
  const { timeZone } = useWorkspace();
  const status = getDisplayStatus(campaign);
  return (
    <Card>
      <Row
        title={campaign.name}
        subtitle={describeCampaign(campaign, timeZone)}
        leading={<IconTile {...CHANNEL_STYLES[campaign.channel]} />}
        badge={<Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
        onPress={() => router.push(`/campaigns/${campaign.id}`)}
      />
      {status === 'sending' && (
        <View className="px-3.5 pb-3.5">
          <SendProgress campaign={campaign} />
        </View>
      )}
    </Card>
  );
}

function getDisplayStatus(campaign: CampaignProps['campaign']): keyof typeof STATUS_TONES {
  if (campaign.startErrorCode) return 'notStarted';
  return campaign.isOverdue ? 'overdue' : campaign.status;
}
