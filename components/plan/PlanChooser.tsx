import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Billing, Plan, Subscription } from '@/services/device/billing';
import { formatDate } from '@/utils/dates';
import type { Tone } from '@/utils/theme';

import { PlanBenefits } from './PlanBenefits';
import { PlanOption } from './PlanOption';
import { type PlanOutcome, usePlanActions } from './usePlanActions';

const OUTCOME_STYLES: Record<PlanOutcome, { tone: Tone; icon: IconName }> = {
  purchased: { tone: 'green', icon: 'checkmark-circle' },
  restored: { tone: 'green', icon: 'checkmark-circle' },
  cancelled: { tone: 'amber', icon: 'close-circle-outline' },
  nothingToRestore: { tone: 'amber', icon: 'information-circle-outline' },
  purchaseFailed: { tone: 'red', icon: 'alert-circle-outline' },
  restoreFailed: { tone: 'red', icon: 'alert-circle-outline' },
};

interface PlanChooserProps {
  billing: Billing;
  plans: Plan[];
  subscription: Subscription | null;
}

export function PlanChooser({ billing, plans, subscription }: PlanChooserProps): ReactNode {
  const { t } = useTranslation('device', { keyPrefix: 'plan' });
  const { timeZone } = useWorkspace();
  const { outcome, purchasePlan, isPurchasing, restorePurchases, isRestoring } =
    usePlanActions(billing);
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const currentPlan = plans.find(({ id }) => id === subscription?.planId);
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? currentPlan ?? plans[0];
  const offeredPlan = selectedPlan === currentPlan ? undefined : selectedPlan;

  return (
    <Screen>
      <StackHeader title={t('title')}>
        <View className="gap-1 pb-1">
          <AppText variant="title">
            {currentPlan ? t('currentHeadline', { name: currentPlan.name }) : t('headline')}
          </AppText>
          <AppText color="secondary">
            {subscription
              ? t('renews', { date: formatDate(subscription.renewsAt, timeZone) })
              : t('noSubscription')}
          </AppText>
        </View>
      </StackHeader>
      <ScreenScroll>
        <Section title={t('choose')}>
          <View role="radiogroup" aria-label={t('choose')} className="gap-2">
            {plans.map((plan) => (
              <PlanOption
                key={plan.id}
                plan={plan}
                isSelected={plan === selectedPlan}
                isCurrent={plan === currentPlan}
                onSelect={() => setSelectedPlanId(plan.id)}
              />
            ))}
          </View>
        </Section>
        <PlanBenefits />
        <Button
          label={t('restore')}
          variant="link"
          size="small"
          isLoading={isRestoring}
          isDisabled={isPurchasing}
          onPress={restorePurchases}
        />
      </ScreenScroll>
      {(outcome || offeredPlan) && (
        <ScreenFooter>
          <View className="flex-1 gap-2">
            {outcome && (
              <Notice
                {...OUTCOME_STYLES[outcome]}
                title={t(`outcomes.${outcome}.title`)}
                message={t(`outcomes.${outcome}.message`)}
              />
            )}
            {offeredPlan && (
              <Button
                label={t(currentPlan ? 'switch' : 'subscribe', {
                  price: offeredPlan.priceText,
                  period: t(`periods.${offeredPlan.period}`),
                })}
                isLoading={isPurchasing}
                isDisabled={isRestoring}
                onPress={() => purchasePlan(offeredPlan.id)}
              />
            )}
          </View>
        </ScreenFooter>
      )}
    </Screen>
  );
}
