import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { NOTIFICATION_OFFSET_MINUTES } from '@/services/notifications/content';

export function OwnerAlertsSection(): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'alerts' });
  const { permission = 'undetermined', requestPermission } = useNotificationPermission();
  const enabledBadge = <Badge label={t('on')} tone="green" />;
  const actionByPermission = {
    granted: enabledBadge,
    undetermined: (
      <Button label={t('turnOn')} variant="tinted" size="small" onPress={requestPermission} />
    ),
    denied: (
      <Button label={t('openSettings')} variant="tinted" size="small" onPress={openSettings} />
    ),
  };
  return (
    <Section title={t('section')}>
      <RowGroup>
        <Row
          title={t('title')}
          subtitle={t(permission, { count: NOTIFICATION_OFFSET_MINUTES })}
          leading={<IconTile icon="notifications-outline" tone="amber" />}
          action={actionByPermission[permission]}
        />
        <Row
          title={t('emailTitle')}
          subtitle={t('emailSubtitle')}
          leading={<IconTile icon="mail-outline" tone="sky" />}
          trailing={enabledBadge}
        />
      </RowGroup>
    </Section>
  );
}
