import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UpNextSection } from '@/components/campaigns/UpNextSection';
import { ActionSheet } from '@/components/common/ActionSheet';
import { CalloutCard } from '@/components/common/CalloutCard';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { RetryNotice } from '@/components/common/RetryNotice';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { TopFunnelCard } from '@/components/funnels/TopFunnelCard';
import { useDisclosure } from '@/hooks/useDisclosure';
import { getMarketingSummaryOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { FeatureGrid, FEATURES } from './FeatureGrid';

export function MarketingScreen(): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const { data: summary, error, refetch } = useQuery(getMarketingSummaryOptions());
  const createSheet = useDisclosure();
  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.marketing')}
        subtitle={t('marketing.subtitle')}
        actions={
          <IconButton
            icon="add"
            label={t('marketing.create')}
            variant="primary"
            onPress={createSheet.onOpen}
          />
        }
      />
      <ScreenScroll>
        <FeatureGrid summary={summary} />
        {!summary && !error && (
          <Skeleton>
            <SkeletonRows rowCount={2} />
          </Skeleton>
        )}
        {!summary && error && <RetryNotice message={t('marketing.loadFailed')} onRetry={refetch} />}
        {summary?.liveFunnelCount === 0 && (
          <CalloutCard
            icon="magnet"
            tone="blue"
            title={t('marketing.emptyTitle')}
            message={t('marketing.emptyMessage')}
            action={{
              label: t('marketing.emptyAction'),
              onPress: () => router.push('/funnels/new'),
            }}
          />
        )}
        {summary && summary.liveFunnelCount > 0 && <TopFunnelCard />}
        <UpNextSection />
      </ScreenScroll>
      <ActionSheet
        {...createSheet}
        title={t('marketing.create')}
        actions={FEATURES.map(({ name, icon, tone, createHref }) => ({
          label: t(`marketing.${name}.create`),
          icon,
          tone,
          onPress: () => router.push(createHref),
        }))}
      />
    </Screen>
  );
}
