import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Section } from '@/components/common/Section';

const BENEFITS = [
  { name: 'contacts', icon: 'people', tone: 'blue' },
  { name: 'bookings', icon: 'calendar', tone: 'violet' },
  { name: 'funnels', icon: 'funnel', tone: 'pink' },
  { name: 'automations', icon: 'flash', tone: 'amber' },
  { name: 'support', icon: 'help-buoy', tone: 'green' },
] as const;

export function PlanBenefits(): ReactNode {
  const { t } = useTranslation('device', { keyPrefix: 'plan' });
  return (
    <Section title={t('included')}>
      <Card className="gap-3 p-3.5">
        {BENEFITS.map(({ name, icon, tone }) => (
          <View key={name} className="flex-row items-center gap-3">
            <IconTile icon={icon} tone={tone} size={32} />
            <AppText className="flex-1">{t(`benefits.${name}`)}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}
