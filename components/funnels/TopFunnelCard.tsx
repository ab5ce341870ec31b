import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import { getFunnelOverviewOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatMinorAmount } from '@/utils/money';
import { formatCount } from '@/utils/numbers';

import { FunnelStatusBadge } from './FunnelStatusBadge';

const STAGE_NAMES = ['visitCount', 'leadCount', 'bookingCount'] as const;

/** Renders nothing in a workspace without funnels. */
export function TopFunnelCard(): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'topFunnel' });
  const workspace = useWorkspace();
  const funnel = useQuery(getFunnelOverviewOptions()).data?.topFunnel;
  if (!funnel) return null;
  const { figures } = funnel;
  return (
    <Section
      title={t('title')}
      action={{ label: t('all'), onPress: () => router.push('/funnels') }}
    >
      <Card>
        <Touchable onPress={() => router.push(`/funnels/${funnel.id}`)} className="gap-2.5 p-3.5">
          <View className="flex-row items-center gap-3">
            <AppText variant="row" numberOfLines={1} className="flex-1">
              {funnel.name}
            </AppText>
            <FunnelStatusBadge status={funnel.status} />
          </View>
          {STAGE_NAMES.map((name) => (
            <View key={name} className="gap-1">
              <View className="flex-row justify-between">
                <AppText variant="secondary">{t(name)}</AppText>
                <AppText variant="label">{formatCount(figures[name])}</AppText>
              </View>
              <ProgressBar
                label={t(name)}
                fraction={figures[name] / Math.max(figures.visitCount, 1)}
              />
            </View>
          ))}
          <View className="flex-row items-center gap-3 border-t border-border pt-2.5">
            <AppText variant="secondary" className="flex-1">
              {t('revenue')}
            </AppText>
            <AppText variant="section" color="green">
              {formatMinorAmount(figures.revenueMinor, workspace)}
            </AppText>
          </View>
        </Touchable>
      </Card>
    </Section>
  );
}
