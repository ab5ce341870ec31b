import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useAdapters } from '@/context/AdaptersContext';
import { useAppLockSetting } from '@/context/AppLockContext';

export function AppLockSection(): ReactNode {
  const { t } = useTranslation('device', { keyPrefix: 'appLock' });
  const { biometrics } = useAdapters();
  const { isEnabled, setEnabled } = useAppLockSetting();
  const { data: isAvailable = true } = useQuery({
    queryKey: [{ _id: 'isBiometricsAvailable' }],
    queryFn: () => biometrics.isAvailable(),
    // The user can set up a screen lock in the system settings.
    refetchOnWindowFocus: 'always',
  });
  return (
    <Section title={t('section')}>
      <Card>
        <SwitchRow
          label={t('label')}
          subtitle={t(isAvailable ? 'hint' : 'unavailable')}
          leading={<IconTile icon="lock-closed" tone="violet" />}
          value={isEnabled && isAvailable}
          isDisabled={!isAvailable}
          onChange={setEnabled}
        />
      </Card>
    </Section>
  );
}
