import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';

import type { CampaignProps } from './campaignValues';

export function SendProgress({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'report' });
  const { sentCount, failedCount, pendingCount } = campaign;
  const attemptedCount = sentCount + failedCount;
  return (
    <View className="gap-2">
      <ProgressBar
        label={t('progress')}
        fraction={pendingCount > 0 ? attemptedCount / (attemptedCount + pendingCount) : 1}
      />
      <AppText variant="secondary">{t('progressCounts', { sentCount, pendingCount })}</AppText>
    </View>
  );
}
