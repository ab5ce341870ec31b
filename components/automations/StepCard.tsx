import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';

import type { AutomationProps } from './AutomationLoader';
import { FlowCard } from './FlowCard';
import type { Step } from './stepTree';
import { useStepSummary } from './useStepSummary';

export function StepCard({ automation, step }: AutomationProps & { step: Step }): ReactNode {
  const { t } = useTranslation('automations');
  const summary = useStepSummary()(step);
  const activeCount = automation.activeCounts[step.id];
  const sentCount = automation.sentCounts[step.id];

  function renderBadge(): ReactNode {
    if (activeCount)
      return <Badge label={t('counts.waiting', { count: activeCount })} tone="amber" />;
    return sentCount ? <Badge label={t('counts.sent', { count: sentCount })} /> : null;
  }

  return (
    <FlowCard
      {...summary}
      detail={summary.detail ?? t(`steps.${step.type}.caption`)}
      badge={renderBadge()}
      problem={automation.problems.find(({ stepId }) => stepId === step.id)}
      isDraggable
      onPress={() => router.push(`/automations/${automation.id}/step?stepId=${step.id}`)}
    />
  );
}
