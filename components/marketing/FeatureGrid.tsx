import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { SkeletonBlock } from '@/components/common/Skeleton';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { MarketingSummary } from '@/services/api/generated';
import { formatMinorAmount } from '@/utils/money';

export const FEATURES = [
  { name: 'funnels', icon: 'funnel', tone: 'blue', createHref: '/funnels/new' },
  { name: 'campaigns', icon: 'megaphone', tone: 'amber', createHref: '/campaigns/new' },
  { name: 'automations', icon: 'flash', tone: 'violet', createHref: '/automations/new' },
  { name: 'courses', icon: 'school', tone: 'green', createHref: '/courses/new' },
  { name: 'forms', icon: 'clipboard', tone: 'sky', createHref: '/forms/new' },
  { name: 'payments', icon: 'card', tone: 'pink', createHref: '/package/new' },
] as const;

export function FeatureGrid({ summary }: { summary: MarketingSummary | undefined }): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'marketing' });
  const workspace = useWorkspace();
  const isNarrow = useIsNarrowScreen();
  const captions = summary && {
    funnels: t('funnels.summary', { count: summary.liveFunnelCount }),
    campaigns: t('campaigns.summary', { count: summary.scheduledCampaignCount }),
    automations: t('automations.summary', { count: summary.enabledAutomationCount }),
    courses: t('courses.summary', { count: summary.memberCount }),
    forms: t('forms.summary', { count: summary.formCount }),
    payments: formatMinorAmount(summary.revenueMinor, workspace),
  };
  return (
    <View className="-m-1 flex-row flex-wrap">
      {FEATURES.map(({ name, icon, tone }) => (
        <View key={name} className="w-1/2 p-1">
          <Touchable
            onPress={() => router.push(`/${name}`)}
            className={`grow gap-2.5 rounded-card border border-border bg-card px-2.5 py-3 ${isNarrow ? '' : 'flex-row items-center'}`}
          >
            <IconTile icon={icon} tone={tone} size={38} />
            <View className="shrink">
              <AppText variant="row" numberOfLines={1}>
                {t(`${name}.title`)}
              </AppText>
              {captions ? (
                <AppText variant="secondary" numberOfLines={1}>
                  {captions[name]}
                </AppText>
              ) : (
                <SkeletonBlock className="mt-1.5 h-3 w-14" />
              )}
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
