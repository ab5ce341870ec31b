import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import type { CampaignResponse } from '@/services/api/generated';
import { getCampaignOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Loads the campaign that the route's `id` names. */
export function CampaignLoader({
  children,
}: {
  children: (campaign: CampaignResponse) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('campaigns');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getCampaignOptions({ path: { campaign_id: id } }));
  return (
    <QueryScreen query={query} title={t('title')} subject={t('subject')}>
      {children}
    </QueryScreen>
  );
}
