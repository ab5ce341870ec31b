import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import type { DashboardResponse } from '@/services/api/generated';
import { DUE_FOLLOW_UPS_HREF } from '@/services/notifications/content';

export function AttentionSection({
  dashboard: { followUps, failedRefundCount },
}: {
  dashboard: DashboardResponse;
}): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'needsYou' });
  if (followUps.count + failedRefundCount === 0) return null;

  const unnamedCount = followUps.count - followUps.oldestNames.length;
  const names =
    unnamedCount > 0
      ? t('andMore', { names: followUps.oldestNames.join(', '), count: unnamedCount })
      : followUps.oldestNames.join(t('and'));
  return (
    <Section title={t('title')}>
      <RowGroup>
        {followUps.count > 0 && (
          <Row
            title={t('followUps', { count: followUps.count })}
            subtitle={names}
            leading={<IconTile icon="alarm-outline" tone="red" />}
            onPress={() => router.navigate(DUE_FOLLOW_UPS_HREF)}
          />
        )}
        {failedRefundCount > 0 && (
          <Row
            title={t('failedRefunds', { count: failedRefundCount })}
            subtitle={t('failedRefundsHint')}
            leading={<IconTile icon="card-outline" tone="red" />}
            onPress={() => router.push('/payments?filter=refund_failed')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
