import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile, SMALL_TILE_SIZE } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { MarketingSummary } from '@/services/api/generated';
import { formatMinorAmount } from '@/utils/money';

export const FEATURES = [
  {
    name: 'funnels',
    figureName: 'liveFunnelCount',
    icon: 'funnel',
    tone: 'blue',
    createHref: '/funnels/new',
  },
  {
    name: 'campaigns',
    figureName: 'scheduledCampaignCount',
    icon: 'megaphone',
    tone: 'amber',
    createHref: '/campaigns/new',
  },
  {
    name: 'automations',
    figureName: 'enabledAutomationCount',
    icon: 'flash',
    tone: 'violet',
    createHref: '/automations/new',
  },
  {
    name: 'courses',
    figureName: 'memberCount',
    icon: 'school',
    tone: 'green',
    createHref: '/courses/new',
  },
  {
    name: 'forms',
    figureName: 'formCount',
    icon: 'clipboard',
    tone: 'sky',
    createHref: '/forms/new',
  },
  {
    name: 'payments',
    figureName: 'revenueMinor',
    icon: 'card',
    tone: 'pink',
    createHref: '/package/new',
  },
] as const;

export function FeatureGrid({ summary }: { summary: MarketingSummary | undefined }): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'marketing' });
  const workspace = useWorkspace();
  const isNarrow = useIsNarrowScreen();

  function getCaption({ name, figureName }: (typeof FEATURES)[number]): string {
    const figure = summary?.[figureName];
    if (!figure) return t(`${name}.description`);
    return name === 'payments'
      ? formatMinorAmount(figure, workspace)
      : t(`${name}.summary`, { count: figure });
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {FEATURES.map((feature) => (
        <View key={feature.name} className="w-1/2 p-1">
          <Touchable
            onPress={() => router.push(`/${feature.name}`)}
            className={`grow gap-2.5 rounded-card border border-border bg-card py-3 pl-2.5 pr-1 ${isNarrow ? '' : 'flex-row items-center'}`}
          >
            <IconTile icon={feature.icon} tone={feature.tone} size={SMALL_TILE_SIZE} />
            <View className="shrink">
              <AppText variant="row" numberOfLines={1}>
                {t(`${feature.name}.title`)}
              </AppText>

              <AppText variant="secondary" numberOfLines={1}>
                {getCaption(feature)}
              </AppText>
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
