import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { FunnelSummary } from '@/services/api/generated';

import { FunnelStatusBadge } from './FunnelStatusBadge';
import { PageMiniature } from './PageMiniature';

export function FunnelCard({ funnel }: { funnel: FunnelSummary }): ReactNode {
  const { t } = useTranslation('funnels');
  const isLive = funnel.status === 'published';
  return (
    <Card>
      <Touchable
        onPress={() => router.push(`/funnels/${funnel.id}`)}
        className="flex-row items-center gap-3 p-3.5"
      >
        <PageMiniature themeId={funnel.themeId} />
        <View className="flex-1 gap-1">
          <AppText variant="row" numberOfLines={2}>
            {funnel.name}
          </AppText>
          <AppText variant="secondary">
            {t('stepCount', { count: funnel.stepCount })} ·{' '}
            {t('visitCount', { count: funnel.visits })}
          </AppText>
          <View className="mt-0.5 flex-row flex-wrap gap-1.5">
            <FunnelStatusBadge status={funnel.status} />
            {isLive && funnel.hasUnpublishedChanges && (
              <Badge label={t('saveState.changed')} tone="amber" />
            )}
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
    </Card>
  );
}
