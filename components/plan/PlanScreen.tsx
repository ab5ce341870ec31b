import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { OwnerGate } from '@/components/shell/OwnerGate';
import { useAdapters } from '@/context/AdaptersContext';
import type { Billing } from '@/services/device/billing';

import { PlanChooser } from './PlanChooser';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation('device');
  const { billing } = useAdapters();
  if (!billing) return <NotFoundScreen />;
  return (
    <OwnerGate title={t('plan.title')}>
      <PlanLoader billing={billing} />
    </OwnerGate>
  );
}

function PlanLoader({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation('device', { keyPrefix: 'plan' });
  const query = useQuery({
    queryKey: [{ _id: 'billing' }],
    queryFn: () => Promise.all([billing.getPlans(), billing.status()]),
  });
  return (
    <QueryScreen query={query} title={t('title')} subject={t('subject')}>
      {([plans, subscription]) => (
        <PlanChooser billing={billing} plans={plans} subscription={subscription} />
      )}
    </QueryScreen>
  );
}
