import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';

const FEATURES = [
  { name: 'sell', icon: 'calendar-outline', tone: 'violet' },
  { name: 'receipts', icon: 'receipt-outline', tone: 'sky' },
  { name: 'security', icon: 'lock-closed-outline', tone: 'green' },
] as const;

export function PaymentFeatures(): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'account' });
  return (
    <Section title={t('featuresTitle')}>
      <RowGroup>
        {FEATURES.map(({ name, ...tile }) => (
          <Row
            key={name}
            title={t(`features.${name}.title`)}
            subtitle={t(`features.${name}.message`)}
            leading={<IconTile {...tile} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
