import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_STYLES } from '@/components/channels/channelStyles';
import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';
import { formatDateTime, formatTimeZone } from '@/utils/dates';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

import { getAudienceName } from './campaignText';
import type { CampaignProps } from './campaignValues';
import { useAudience } from './useAudience';

/** The audience, send time and sender. */
export function CampaignSummary({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns');
  const { name, timeZone, country, senderEmail, sendingNumber } = useWorkspace();
  const { channel, startedAt, scheduledAt } = campaign;
  const audience = useAudience(campaign);
  const resolvedCount =
    campaign.pendingCount + campaign.sentCount + campaign.failedCount + campaign.skippedCount;
  const sendTime = startedAt ?? scheduledAt;
  const senderAddresses = {
    email: senderEmail ?? t('summary.repliesToOwner'),
    sms: sendingNumber ? formatPhoneNumber(sendingNumber, country) : t('summary.noNumber'),
  };
  return (
    <RowGroup>
      <Row
        title={getAudienceName(campaign)}
        subtitle={startedAt ? t('people', { count: resolvedCount }) : audience.description}
        leading={<IconTile icon="people" tone="blue" />}
      />
      <Row
        title={sendTime ? formatDateTime(sendTime, timeZone) : t('summary.now')}
        subtitle={sendTime ? formatTimeZone(timeZone) : t('summary.nowHint')}
        leading={<IconTile icon="time" tone="violet" />}
      />
      <Row
        title={t('summary.from', { name })}
        subtitle={senderAddresses[channel]}
        leading={<IconTile {...CHANNEL_STYLES[channel]} />}
      />
    </RowGroup>
  );
}
