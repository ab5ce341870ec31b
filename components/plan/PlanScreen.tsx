import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState, OwnerOnlyState } from '@/components/common/ErrorState';
import { StackHeader } from '@/components/common/Header';
import { QueryScreen } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useAdapters } from '@/context/AdaptersContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Billing } from '@/services/device/billing';

import { PlanChooser } from './PlanChooser';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation('device');
  const { billing } = useAdapters();
  const { role } = useWorkspace();
  if (billing && role === 'owner') return <PlanLoader billing={billing} />;
  return (
    <Screen>
      <StackHeader title={t('plan.title')} />
      {billing ? <OwnerOnlyState /> : <NotFoundState />}
    </Screen>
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
