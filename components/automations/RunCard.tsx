import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { AutomationRunResponse, RunStatus } from '@/services/api/generated';
import { formatDate, formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/details';
import { preventBreaksInParts } from '@/utils/lineBreaks';
import type { Tone } from '@/utils/theme';

import { useStepSummary } from './useStepSummary';

export const RUN_STATUS_TONES: Record<RunStatus, Tone> = {
  running: 'blue',
  waiting: 'amber',
  done: 'green',
  failed: 'red',
  cancelled: 'slate',
};

interface RunCardProps {
  run: AutomationRunResponse;
  title: string;
  leading: ReactNode;
}

export function RunCard({ run, title, leading }: RunCardProps): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'runs' });
  const { timeZone } = useWorkspace();
  const summarizeStep = useStepSummary();
  const stepTitle = run.status !== 'done' && run.step ? summarizeStep(run.step).title : null;
  const timing =
    run.status === 'waiting' && run.resumeAt
      ? t('resumes', { time: formatDateTime(run.resumeAt, timeZone) })
      : t('started', { date: formatDate(run.startedAt, timeZone) });
  return (
    <Card>
      <Touchable
        onPress={() => router.push(`/automations/${run.automationId}/runs/${run.id}`)}
        className="flex-row items-center gap-3 px-3.5 py-3"
      >
        {leading}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <AppText variant="row" numberOfLines={2} className="flex-1">
              {title}
            </AppText>
            <Badge label={t(`statuses.${run.status}`)} tone={RUN_STATUS_TONES[run.status]} />
          </View>
          <AppText variant="secondary" numberOfLines={2}>
            {preventBreaksInParts(joinDetails([stepTitle, timing]))}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}
