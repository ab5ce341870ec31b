import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SkeletonBlock } from '@/components/common/Skeleton';
import { StatTile } from '@/components/common/StatTile';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNow } from '@/hooks/useNow';
import type { DashboardResponse, SetupProgress } from '@/services/api/generated';
import { getCurrentUserOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDay, getLocalDay } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

// Beyond these limits, "Good morning" and the name do not fit beside the header's two buttons.
const MIN_WIDTH_FOR_LONG_GREETING = 390;
const MAX_NAME_LENGTH_FOR_LONG_GREETING = 5;

function getPartOfDay(now: Date): 'morning' | 'afternoon' | 'evening' {
  if (now.getHours() < 12) return 'morning';
  return now.getHours() < 18 ? 'afternoon' : 'evening';
}

export function DashboardHeader({
  dashboard,
  isLoading,
}: {
  dashboard: DashboardResponse | undefined;
  isLoading: boolean;
}): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const workspace = useWorkspace();
  const now = useNow();
  const name = useQuery(getCurrentUserOptions()).data?.displayName.split(' ')[0] ?? '';
  const isEmpty = dashboard?.setup.hasContacts === false;
  const isNarrow = useIsNarrowScreen();
  const fitsLongGreeting =
    !useIsNarrowScreen(MIN_WIDTH_FOR_LONG_GREETING) &&
    name.length <= MAX_NAME_LENGTH_FOR_LONG_GREETING;
  const dailyGreeting = fitsLongGreeting ? getPartOfDay(now) : 'short';
  const greeting = t(`greeting.${isEmpty ? 'welcome' : dailyGreeting}`);
  const today = formatDay(getLocalDay(now, workspace.timeZone), 'EEE, MMM d');

  return (
    <TabHeader
      title={name ? t('greeting.withName', { greeting, name }) : greeting}
      subtitle={isEmpty || isNarrow ? workspace.name : `${workspace.name} · ${today}`}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('common:actions.search')}
            variant="outlined"
            onPress={() => router.push('/search')}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings')}
            variant="outlined"
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      {isLoading && <FiguresSkeleton />}
      {dashboard &&
        (isEmpty ? (
          <SetupProgressBar setup={dashboard.setup} />
        ) : (
          <Figures dashboard={dashboard} />
        ))}
    </TabHeader>
  );
}

function Figures({ dashboard }: { dashboard: DashboardResponse }): ReactNode {
  const { t } = useTranslation('dashboard');
  const isNarrow = useIsNarrowScreen();
  const figures = [
    { labelKey: 'newLeads', count: dashboard.newLeadCount, href: '/contacts?view=board' },
    {
      labelKey: 'appointments',
      count: dashboard.todayAppointments.length,
      href: '/calendar?view=day',
    },
    { labelKey: 'unread', count: dashboard.unreadConversationCount, href: '/inbox?filter=unread' },
  ] as const;
  const valueLength = Math.max(...figures.map(({ count }) => formatCount(count).length));
  return (
    <View className="flex-row gap-2">
      {figures.map(({ labelKey, count, href }) => (
        <StatTile
          key={labelKey}
          value={formatCount(count)}
          valueLength={valueLength}
          label={isNarrow ? t(`shortLabels.${labelKey}`) : t(labelKey, { count })}
          onPress={() => router.navigate(href)}
        />
      ))}
    </View>
  );
}

function FiguresSkeleton(): ReactNode {
  const className = `flex-1 ${useIsNarrowScreen() ? 'h-[68px]' : 'h-[84px]'}`;
  return (
    <View className="flex-row gap-2">
      <SkeletonBlock className={className} />
      <SkeletonBlock className={className} />
      <SkeletonBlock className={className} />
    </View>
  );
}

function SetupProgressBar({ setup }: { setup: SetupProgress }): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'setup' });
  // Creating the workspace is the first step.
  const steps = [true, ...Object.values(setup)];
  const doneCount = steps.filter(Boolean).length;
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-2">
        <AppText variant="secondary" className="shrink">
          {t('progress')}
        </AppText>
        <AppText variant="label">
          {t('progressCount', { doneCount, stepCount: steps.length })}
        </AppText>
      </View>
      <ProgressBar label={t('progress')} fraction={doneCount / steps.length} color="green" />
    </View>
  );
}
