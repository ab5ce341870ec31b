import { t } from 'i18next';

import type { CampaignAudience, CampaignResponse } from '@/services/api/generated';
import { formatDate, formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/details';

import type { CampaignChannel } from './campaignValues';

export function getAudienceName({
  segmentName,
  isForAllContacts,
  startedAt,
}: CampaignResponse): string {
  if (isForAllContacts) return t('campaigns:audience.all');
  return segmentName ?? t(startedAt ? 'campaigns:audience.deleted' : 'campaigns:audience.none');
}

/** Returns "118 will get it · 8 opted out". */
export function describeAudience(audience: CampaignAudience, channel: CampaignChannel): string {
  const { recipientCount, optedOutCount, noAddressCount, duplicateAddressCount } = audience;
  return joinDetails([
    t('campaigns:audience.recipients', { count: recipientCount }),
    optedOutCount > 0 && t('campaigns:audience.optedOut', { count: optedOutCount }),
    noAddressCount > 0 && t(`campaigns:audience.noAddress.${channel}`, { count: noAddressCount }),
    duplicateAddressCount > 0 &&
      t('campaigns:audience.duplicates', { count: duplicateAddressCount }),
  ]);
}

export function describeCampaign(campaign: CampaignResponse, timeZone: string): string {
  const { status, scheduledAt, startedAt, sentCount, clickedCount } = campaign;
  if (status === 'scheduled' && scheduledAt) return formatDateTime(scheduledAt, timeZone);
  if (!startedAt) return getAudienceName(campaign);
  return joinDetails([
    formatDate(startedAt, timeZone),
    t('campaigns:list.sent', { count: sentCount }),
    clickedCount > 0 && t('campaigns:list.clicked', { count: clickedCount }),
  ]);
}
