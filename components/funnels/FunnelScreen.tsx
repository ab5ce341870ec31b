import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { AddButton } from '@/components/common/AddButton';
import { Card } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconTile } from '@/components/common/IconTile';
import { QueryScreen } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { FunnelResponse } from '@/services/api/generated';
import {
  getFunnelOptions,
  getFunnelStatisticsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

import { FunnelAddressCard } from './FunnelAddressCard';
import { FunnelFooter } from './FunnelFooter';
import { FunnelMenu } from './FunnelMenu';
import { FunnelTotals } from './FunnelTotals';
import { StepList } from './StepList';

const PERIODS = [
  { name: 'week', dayCount: 7 },
  { name: 'month', dayCount: 30 },
  { name: 'all', dayCount: undefined },
] as const;

export function FunnelScreen(): ReactNode {
  const { t } = useTranslation('funnels');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getFunnelOptions({ path: { funnel_id: id } }));
  return (
    <QueryScreen query={query} title={t('detail.title')} subject={t('detail.subject')}>
      {(funnel) => <FunnelDetails funnel={funnel} />}
    </QueryScreen>
  );
}

function FunnelDetails({ funnel }: { funnel: FunnelResponse }): ReactNode {
  const { t } = useTranslation('funnels');
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const [periodName, setPeriodName] = useState<(typeof PERIODS)[number]['name']>('month');
  const dayCount = PERIODS.find(({ name }) => name === periodName)?.dayCount;
  const statistics = useQuery({
    ...getFunnelStatisticsOptions({ path: { funnel_id: funnel.id }, query: { dayCount } }),
    placeholderData: keepPreviousData,
  });
  const wasPublished = funnel.steps.some((step) => step.publishedAt);
  return (
    <Screen>
      <StackHeader
        title={funnel.name}
        subtitle={`${t(`status.${funnel.status}`)} · ${t('stepCount', { count: funnel.stepCount })}`}
        actions={<FunnelMenu funnel={funnel} />}
      />
      <ScreenScroll ref={scrollView}>
        <FunnelAddressCard funnel={funnel} />
        {wasPublished && (
          <Section title={t('detail.results')}>
            <SegmentedControl
              label={t('detail.period')}
              options={PERIODS.map(({ name }) => ({ value: name, label: t(`periods.${name}`) }))}
              value={periodName}
              onChange={setPeriodName}
            />
            <FunnelTotals query={statistics} />
          </Section>
        )}
        <Section title={t('detail.steps')}>
          <StepList
            scrollView={scrollView}
            funnel={funnel}
            figuresByPageId={statistics.data?.figuresByPageId}
          />
          <AddButton
            label={t('detail.addStep')}
            onPress={() => router.push(`/funnels/new?funnelId=${funnel.id}`)}
          />
        </Section>
        <Section title={t('detail.followUp.title')}>
          <Card>
            <Row
              title={t('detail.followUp.action')}
              subtitle={t('detail.followUp.hint')}
              leading={<IconTile icon="flash" tone="violet" />}
              onPress={() => router.push('/automations/new')}
            />
          </Card>
        </Section>
      </ScreenScroll>
      <FunnelFooter funnel={funnel} />
    </Screen>
  );
}
