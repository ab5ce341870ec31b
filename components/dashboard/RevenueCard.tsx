import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { RecentRevenue } from '@/services/api/generated';
import { formatDay } from '@/utils/dates';
import { formatMinorAmount } from '@/utils/money';
import { formatCount } from '@/utils/numbers';

import { RevenueChart } from './RevenueChart';

export function RevenueCard({ revenue }: { revenue: RecentRevenue }): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'revenue' });
  const workspace = useWorkspace();
  const labelledDays = revenue.days.filter(
    (_, index) => index === 0 || index === revenue.days.length / 2,
  );
  return (
    <Card>
      <Touchable onPress={() => router.push('/payments')} className="px-3.5 py-3">
        <View className="min-h-6 flex-row items-center justify-between">
          <AppText variant="secondary" className="shrink">
            {t('title')}
          </AppText>
          <RevenueChange revenue={revenue} />
        </View>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {formatMinorAmount(revenue.totalMinor, workspace)}
        </AppText>
        <RevenueChart days={revenue.days} />
        <View aria-hidden className="flex-row justify-between">
          {[...labelledDays.map(({ day }) => formatDay(day, 'MMM d')), t('today')].map((label) => (
            <AppText key={label} variant="caption">
              {label}
            </AppText>
          ))}
        </View>
      </Touchable>
    </Card>
  );
}

function RevenueChange({
  revenue: { totalMinor, previousTotalMinor },
}: {
  revenue: RecentRevenue;
}): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'revenue' });
  if (previousTotalMinor <= 0) return null;
  const direction = totalMinor >= previousTotalMinor ? 'up' : 'down';
  const percent = `${formatCount(Math.round(Math.abs(totalMinor / previousTotalMinor - 1) * 100))}%`;
  return (
    <View role="img" aria-label={t(direction, { percent })}>
      <Badge
        label={percent}
        icon={`trending-${direction}`}
        tone={direction === 'up' ? 'green' : 'amber'}
      />
    </View>
  );
}
