import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeDeliveryError } from '@/components/channels/deliveryErrors';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { TimelineRow } from '@/components/timeline/TimelineRow';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { RunEntryResponse, RunOutcome } from '@/services/api/generated';
import { formatDateTime } from '@/utils/dates';
import type { Tone } from '@/utils/theme';

import type { TileStyle } from './stepTypes';
import { type StepSummary, useStepSummary } from './useStepSummary';

// Outcomes of the run as a whole. Any other outcome is that of a step.
const RUN_OUTCOME_STYLES: Partial<Record<RunOutcome, TileStyle>> = {
  exited: { icon: 'exit', tone: 'pink' },
  cancelled: { icon: 'stop-circle', tone: 'slate' },
  retried: { icon: 'refresh', tone: 'blue' },
  loop_refused: { icon: 'infinite', tone: 'amber' },
};

const BADGE_TONES: Partial<Record<RunOutcome, Tone>> = {
  sent: 'green',
  matched: 'green',
  not_matched: 'slate',
  skipped: 'amber',
  failed: 'red',
};

interface RunEntryRowProps extends PropsWithChildren {
  entry: RunEntryResponse;
  isLast: boolean;
}

export function RunEntryRow({ entry, isLast, children }: RunEntryRowProps): ReactNode {
  const { t } = useTranslation('automations');
  const { timeZone } = useWorkspace();
  const summarizeStep = useStepSummary();
  const { step, outcome, reason, attemptNumber, occurredAt } = entry;
  const label = t(`outcomes.${outcome}`, { attemptNumber });
  const runStyle = RUN_OUTCOME_STYLES[outcome];
  const badgeTone = BADGE_TONES[outcome];
  const summary: StepSummary | null = runStyle
    ? { ...runStyle, title: label }
    : step && summarizeStep(step);
  if (!summary) return null;

  const reasonTexts: Record<string, string> = t('reasons', { returnObjects: true });
  const explanation = reason && (reasonTexts[reason] ?? describeDeliveryError(reason));
  // `children` is the rendered message, which replaces the summary of its wording.
  const detail = explanation ?? (children ? null : summary.detail);
  return (
    <TimelineRow
      isLast={isLast}
      summary={{ ...summary, detail: formatDateTime(occurredAt, timeZone) }}
    >
      {detail ? (
        <AppText variant="secondary" color="primary" numberOfLines={4}>
          {detail}
        </AppText>
      ) : null}
      {badgeTone && (
        <View className="flex-row">
          <Badge label={label} tone={badgeTone} />
        </View>
      )}
      {children}
    </TimelineRow>
  );
}
