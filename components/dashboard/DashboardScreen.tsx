import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/common/Skeleton';
import { getDashboardOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { AttentionSection } from './AttentionSection';
import { DashboardHeader } from './DashboardHeader';
import { RevenueCard } from './RevenueCard';
import { RemainingSetup, SetupCards } from './SetupCards';
import { TodaySection } from './TodaySection';
import { UpcomingSection } from './UpcomingSection';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation('dashboard');
  const query = useQuery(getDashboardOptions());
  return (
    <Screen>
      <DashboardHeader dashboard={query.data} isLoading={query.isPending} />
      <QueryContent query={query} subject={t('subject')} skeleton={<DashboardSkeleton />}>
        {(dashboard) =>
          dashboard.setup.hasContacts ? (
            <ScreenScroll>
              <RevenueCard revenue={dashboard.revenue} />
              <TodaySection appointments={dashboard.todayAppointments} />
              <AttentionSection dashboard={dashboard} />
              <UpcomingSection appointments={dashboard.upcomingAppointments} />
              <RemainingSetup setup={dashboard.setup} />
            </ScreenScroll>
          ) : (
            <ScreenScroll>
              <SetupCards setup={dashboard.setup} />
            </ScreenScroll>
          )
        }
      </QueryContent>
    </Screen>
  );
}

function DashboardSkeleton(): ReactNode {
  return (
    <View className="px-4 pt-3">
      <Skeleton>
        <Card className="gap-2 p-3.5">
          <SkeletonBlock className="h-3.5 w-2/5" />
          <SkeletonBlock className="h-8 w-1/3" />
          <SkeletonBlock className="h-24" />
        </Card>
        <SkeletonRows rowCount={3} />
      </Skeleton>
    </View>
  );
}
