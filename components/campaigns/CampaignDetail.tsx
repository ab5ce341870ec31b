import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { joinDetails } from '@/utils/details';

import { CampaignFooter } from './CampaignFooter';
import { CampaignMenu } from './CampaignMenu';
import { CampaignResults, OutcomeTiles } from './CampaignResults';
import { CampaignSummary } from './CampaignSummary';
import type { CampaignProps } from './campaignValues';
import { MessageSection } from './MessageSection';
import { OverdueNotice } from './OverdueNotice';
import { ResendNotices } from './ResendNotices';
import { SendProgress } from './SendProgress';

/** A campaign that is no longer a draft: its schedule, its live progress or its report. */
export function CampaignDetail({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns');
  const { id, name, channel, status } = campaign;
  const hasStarted = campaign.startedAt !== null;
  return (
    <Screen>
      <StackHeader
        title={name}
        subtitle={joinDetails([t(`kind.${channel}`), t(`status.${status}`)])}
        actions={
          <CampaignMenu
            campaign={campaign}
            extraActions={[
              {
                label: t('preview.title'),
                icon: 'eye-outline',
                tone: 'sky',
                onPress: () => router.push(`/campaigns/${id}/preview`),
              },
            ]}
          />
        }
      >
        {hasStarted && <OutcomeTiles campaign={campaign} />}
        {status === 'sending' && <SendProgress campaign={campaign} />}
      </StackHeader>
      <ScreenScroll>
        {campaign.isOverdue && <OverdueNotice campaign={campaign} />}
        {status === 'scheduled' && !campaign.isOverdue && (
          <Notice
            tone="blue"
            icon="time-outline"
            title={t('scheduled.title')}
            message={t('scheduled.message')}
          />
        )}
        {status === 'cancelled' && (
          <Notice
            tone="amber"
            icon="stop-circle-outline"
            message={t(hasStarted ? 'cancel.noticeStarted' : 'cancel.notice')}
          />
        )}
        <ResendNotices campaign={campaign} />
        {hasStarted && <CampaignResults campaign={campaign} />}
        <Section title={t('summary.title')}>
          <CampaignSummary campaign={campaign} />
        </Section>
        <MessageSection campaign={campaign} />
      </ScreenScroll>
      <CampaignFooter campaign={campaign} />
    </Screen>
  );
}
