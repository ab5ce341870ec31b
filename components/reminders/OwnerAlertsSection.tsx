import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { NOTIFICATION_OFFSET_MINUTES } from '@/services/notifications/content';

export function OwnerAlertsSection(): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'alerts' });
  return (
    <Section title={t('section')}>
      <RowGroup>
        <Row
          title={t('title')}
          subtitle={t('subtitle', { count: NOTIFICATION_OFFSET_MINUTES })}
          leading={<IconTile icon="notifications-outline" tone="amber" />}
          onPress={() => router.push('/settings/notifications')}
        />
        <Row
          title={t('emailTitle')}
          subtitle={t('emailSubtitle')}
          leading={<IconTile icon="mail-outline" tone="sky" />}
        />
      </RowGroup>
    </Section>
  );
}
