import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Billing } from '@/services/device/billing';

export type PlanOutcome =
  'purchased' | 'cancelled' | 'purchaseFailed' | 'restored' | 'nothingToRestore' | 'restoreFailed';

interface PlanActions {
  /** The result of the latest action. */
  outcome: PlanOutcome | null;
  purchasePlan: (planId: string) => void;
  isPurchasing: boolean;
  restorePurchases: () => void;
  isRestoring: boolean;
}

export function usePlanActions(billing: Billing): PlanActions {
  const [outcome, setOutcome] = useState<PlanOutcome | null>(null);
  const sharedOptions = { meta: { showsErrorInline: true }, onMutate: () => setOutcome(null) };
  const purchase = useMutation({
    ...sharedOptions,
    mutationFn: (planId: string) => billing.purchase(planId),
    onSuccess: (result) => setOutcome(result),
    onError: () => setOutcome('purchaseFailed'),
  });
  const restoration = useMutation({
    ...sharedOptions,
    mutationFn: () => billing.restore(),
    onSuccess: (subscription) => setOutcome(subscription ? 'restored' : 'nothingToRestore'),
    onError: () => setOutcome('restoreFailed'),
  });
  return {
    outcome,
    purchasePlan: purchase.mutate,
    isPurchasing: purchase.isPending,
    restorePurchases: restoration.mutate,
    isRestoring: restoration.isPending,
  };
}
