import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { Footnote } from '@/components/common/Section';
import { useIsOnline } from '@/hooks/useIsOnline';
import { scheduleCampaign, sendCampaign } from '@/services/api/generated';
import {
  getCampaignQueryKey,
  reviewCampaignOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

import { CampaignLoader } from './CampaignLoader';
import { CampaignSummary } from './CampaignSummary';
import type { CampaignProps } from './campaignValues';
import { MessageSection } from './MessageSection';
import { ProblemNotice } from './ProblemNotice';
import { useAudience } from './useAudience';

export function ReviewScreen(): ReactNode {
  return <CampaignLoader>{(campaign) => <CampaignReview campaign={campaign} />}</CampaignLoader>;
}

function CampaignReview({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'review' });
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const request = { path: { campaign_id: campaign.id } };
  const problems = useQuery(reviewCampaignOptions(request)).data?.problems ?? [];
  const { recipientCount } = useAudience(campaign);
  const hasSendTime = campaign.scheduledAt !== null;
  const confirmCampaign = useMutation({
    mutationFn: () =>
      (hasSendTime ? scheduleCampaign : sendCampaign)({ ...request, throwOnError: true }),
    onSuccess: ({ data }) => {
      queryClient.setQueryData(getCampaignQueryKey(request), data);
      showToast({ message: t(hasSendTime ? 'scheduled' : 'started') });
      closeScreen();
    },
  });
  const sendLabel = recipientCount ? t('sendTo', { count: recipientCount }) : t('send');
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={campaign.name} />
      <ScreenScroll>
        {!isOnline && <Notice tone="amber" icon="cloud-offline-outline" message={t('offline')} />}
        {problems.map((problem) => (
          <ProblemNotice key={problem} problem={problem} />
        ))}
        <CampaignSummary campaign={campaign} />
        <MessageSection campaign={campaign} />
        <Footnote>{t(`consent.${campaign.channel}`)}</Footnote>
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={hasSendTime ? t('schedule') : sendLabel}
          icon={hasSendTime ? 'time-outline' : 'paper-plane-outline'}
          isDisabled={problems.length > 0 || !isOnline}
          isLoading={confirmCampaign.isPending}
          onPress={confirmCampaign.mutate}
        />
      </ScreenFooter>
    </Screen>
  );
}
