import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { CampaignResponse } from '@/services/api/generated';
import { getCampaignAudienceOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { describeAudience } from './campaignText';

export type AudienceChoice = Pick<CampaignResponse, 'segmentId' | 'isForAllContacts'>;

interface Audience {
  recipientCount?: number;
  description: string;
}

/** The people whom a campaign would reach if it started now. */
export function useAudience({
  channel,
  segmentId,
  isForAllContacts,
}: AudienceChoice & Pick<CampaignResponse, 'channel'>): Audience {
  const { t } = useTranslation('campaigns', { keyPrefix: 'audience' });
  const isChosen = isForAllContacts || segmentId !== null;
  const { data, isError } = useQuery({
    ...getCampaignAudienceOptions({ query: { channel, segmentId } }),
    enabled: isChosen,
  });
  if (!isChosen) return { description: t('chooseHint') };
  if (!data) return { description: t(isError ? 'countFailed' : 'counting') };
  return { recipientCount: data.recipientCount, description: describeAudience(data, channel) };
}
