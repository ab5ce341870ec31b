import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Section } from '@/components/common/Section';
import { StatTile } from '@/components/common/StatTile';
import { Touchable } from '@/components/common/Touchable';
import type { RecipientOutcome } from '@/services/api/generated';
import { formatShortCount } from '@/utils/numbers';

import type { CampaignProps } from './campaignValues';

export const DELIVERY_OUTCOMES = ['sent', 'failed', 'skipped'] as const;
// Links in a text are not tracked, because a tracked link would change its length.
export const RESPONSE_OUTCOMES = {
  email: ['clicked', 'unsubscribed'],
  sms: ['unsubscribed'],
} as const;

const PERCENT_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'percent',
  maximumFractionDigits: 1,
});

function openRecipients(campaignId: string, outcome: RecipientOutcome): void {
  router.push(`/campaigns/${campaignId}/recipients?outcome=${outcome}`);
}

export function OutcomeTiles({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns');
  return (
    <View className="flex-row gap-2">
      {DELIVERY_OUTCOMES.map((outcome) => (
        <StatTile
          key={outcome}
          value={formatShortCount(campaign[`${outcome}Count`])}
          label={t(`outcomes.${outcome}`)}
          color={outcome === 'failed' && campaign.failedCount > 0 ? 'red' : undefined}
          onPress={() => openRecipients(campaign.id, outcome)}
        />
      ))}
    </View>
  );
}

export function CampaignResults({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns');
  return (
    <Section title={t('report.results')}>
      <RowGroup>
        {RESPONSE_OUTCOMES[campaign.channel].map((outcome) => {
          const count = campaign[`${outcome}Count`];
          const fraction = campaign.sentCount > 0 ? count / campaign.sentCount : 0;
          return (
            <Touchable
              key={outcome}
              onPress={() => openRecipients(campaign.id, outcome)}
              className="gap-2 p-3.5"
            >
              <View className="flex-row items-center gap-2">
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
                  <AppText variant="row">{t(`outcomes.${outcome}`)}</AppText>
                  <AppText variant="secondary">{t('people', { count })}</AppText>
                </View>
                <AppText variant="section">{PERCENT_FORMAT.format(fraction)}</AppText>
                <Icon name="chevron-forward" size={18} color="muted" />
              </View>
              <View aria-hidden>
                <ProgressBar
                  label={t(`outcomes.${outcome}`)}
                  fraction={fraction}
                  color={outcome === 'clicked' ? 'accent' : 'amber'}
                />
              </View>
            </Touchable>
          );
        })}
      </RowGroup>
    </Section>
  );
}
