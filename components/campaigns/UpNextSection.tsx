import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_STYLES } from '@/components/channels/channelStyles';
import { Badge } from '@/components/common/Badge';
import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import { listCampaignsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { joinDetails } from '@/utils/details';

import { describeCampaign } from './campaignText';
import type { CampaignProps } from './campaignValues';
import { useAudience } from './useAudience';

const MAX_ROW_COUNT = 3;

/** The next scheduled campaigns, or nothing if there is none. */
export function UpNextSection(): ReactNode {
  const { t } = useTranslation('campaigns');
  const { data } = useQuery(listCampaignsOptions({ query: { status: 'scheduled' } }));
  if (!data?.items.length) return null;
  return (
    <Section title={t('upNext')}>
      <RowGroup>
        {data.items.slice(0, MAX_ROW_COUNT).map((campaign) => (
          <ScheduledCampaignRow key={campaign.id} campaign={campaign} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ScheduledCampaignRow({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns');
  const { timeZone } = useWorkspace();
  const { recipientCount: count } = useAudience(campaign);
  return (
    <Row
      title={campaign.name}
      subtitle={joinDetails([
        describeCampaign(campaign, timeZone),
        count !== undefined && t('people', { count }),
      ])}
      leading={<IconTile {...CHANNEL_STYLES[campaign.channel]} />}
      badge={campaign.isOverdue && <Badge label={t('status.overdue')} tone="red" />}
      onPress={() => router.push(`/campaigns/${campaign.id}`)}
    />
  );
}
