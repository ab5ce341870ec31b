import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RetryNotice } from '@/components/common/RetryNotice';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { StatTile } from '@/components/common/StatTile';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { FunnelStatistics } from '@/services/api/generated';
import type { QueryState } from '@/services/api/queryState';
import { formatMinorAmount } from '@/utils/money';
import { formatCount } from '@/utils/numbers';

import { formatConversionRate } from './funnelText';

export function FunnelTotals({ query }: { query: QueryState<FunnelStatistics> }): ReactNode {
  const { t } = useTranslation('funnels');
  const workspace = useWorkspace();
  const total = query.data?.total;
  if (!total && query.error)
    return <RetryNotice message={t('detail.resultsFailed')} onRetry={query.refetch} />;
  if (!total)
    return (
      <Skeleton>
        <SkeletonRows rowCount={2} />
      </Skeleton>
    );
  const visits = formatCount(total.visitCount);
  const revenue = formatMinorAmount(total.revenueMinor, workspace);
  return (
    <>
      <View className="flex-row gap-2">
        <StatTile value={visits} label={t('figures.visits')} />
        <StatTile
          value={formatCount(total.leadCount)}
          valueLength={visits.length}
          label={t('figures.leads')}
        />
        <StatTile
          value={formatConversionRate(total)}
          valueLength={visits.length}
          label={t('figures.conversion')}
          color="blue"
        />
      </View>
      <View className="flex-row gap-2">
        <StatTile
          value={formatCount(total.bookingCount)}
          valueLength={revenue.length}
          label={t('figures.bookings')}
          color="violet"
        />
        <StatTile value={revenue} label={t('figures.revenue')} color="green" />
      </View>
    </>
  );
}
