import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { FileChooserCard } from '@/components/contactImport/FileChooserCard';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { SetupProgress } from '@/services/api/generated';

const STEPS = [
  { name: 'hasFunnel', icon: 'funnel', tone: 'violet', href: '/funnels/new' },
  { name: 'hasBookingType', icon: 'calendar', tone: 'green', href: '/booking-type/new' },
  { name: 'hasPaymentAccount', icon: 'card', tone: 'amber', href: '/settings/payments' },
] as const;

interface SetupProps {
  setup: SetupProgress;
}

/** The content of a workspace without contacts. */
export function SetupCards({ setup }: SetupProps): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'setup' });
  const doneLabels = [
    t('workspaceDone'),
    ...STEPS.filter(({ name }) => setup[name]).map(({ name }) => t(`${name}.done`)),
  ];
  return (
    <>
      <FileChooserCard
        title={t('import.title')}
        message={t('import.message')}
        secondaryButton={
          <Button
            label={t('import.addByHand')}
            variant="secondary"
            onPress={() => router.push('/contact/new')}
          />
        }
      />
      <OpenSteps setup={setup} />
      {doneLabels.map((label) => (
        <View key={label} className="flex-row items-center gap-2 px-3.5 pt-1.5">
          <Icon name="checkmark-circle" color="green" />
          <AppText variant="secondary">{label}</AppText>
        </View>
      ))}
    </>
  );
}

export function RemainingSetup({ setup }: SetupProps): ReactNode {
  const { t } = useTranslation('dashboard');
  if (useOpenSteps(setup).length === 0) return null;
  return (
    <Section title={t('setup.remaining')}>
      <OpenSteps setup={setup} />
    </Section>
  );
}

/** Returns the unfinished steps that the user's role can complete. */
function useOpenSteps(setup: SetupProgress): (typeof STEPS)[number][] {
  const isOwner = useWorkspace().role === 'owner';
  return STEPS.filter(({ name }) => !setup[name] && (isOwner || name !== 'hasPaymentAccount'));
}

function OpenSteps({ setup }: SetupProps): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'setup' });
  return useOpenSteps(setup).map(({ name, icon, tone, href }) => (
    <Card key={name}>
      <Row
        title={t(`${name}.title`)}
        subtitle={t(`${name}.subtitle`)}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={() => router.push(href)}
      />
    </Card>
  ));
}
