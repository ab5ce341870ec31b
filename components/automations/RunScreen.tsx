import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { QueryScreen } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { TimelineRow } from '@/components/timeline/TimelineRow';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { AutomationRunDetail } from '@/services/api/generated';
import { getAutomationRunOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/utils/dates';

import { RUN_STATUS_TONES } from './RunCard';
import { RunEntryRow } from './RunEntryRow';
import { RunFooter, isRunActive } from './RunFooter';
import { useStepSummary } from './useStepSummary';

export function RunScreen(): ReactNode {
  const { t } = useTranslation('automations');
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const query = useQuery(getAutomationRunOptions({ path: { run_id: runId } }));
  return (
    <QueryScreen query={query} title={t('run.title')} subject={t('run.subject')}>
      {(run) => (
        <Screen>
          <StackHeader
            title={run.automationName}
            subtitle={t('run.title')}
            actions={
              <IconButton
                icon="flash-outline"
                label={t('run.openAutomation')}
                variant="outlined"
                onPress={() => router.push(`/automations/${run.automationId}`)}
              />
            }
          />
          <ScreenScroll>
            <Card>
              <Row
                title={run.contact.displayName}
                subtitle={run.contact.email ?? undefined}
                leading={<Avatar name={run.contact.displayName} />}
                badge={
                  <Badge
                    label={t(`runs.statuses.${run.status}`)}
                    tone={RUN_STATUS_TONES[run.status]}
                  />
                }
                onPress={() => router.push(`/contact/${run.contactId}`)}
              />
            </Card>
            <RunHistory run={run} />
          </ScreenScroll>
          <RunFooter run={run} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function RunHistory({ run }: { run: AutomationRunDetail }): ReactNode {
  const { t } = useTranslation('automations');
  const { timeZone } = useWorkspace();
  const summarizeStep = useStepSummary();
  const { entries, status, resumeAt } = run;
  const currentStep = isRunActive(run) ? run.step : null;
  const hasFinished = status === 'done' && !run.step;
  const progress =
    status === 'waiting' && resumeAt
      ? t(run.attemptCount > 0 ? 'run.retriesAt' : 'run.resumesAt', {
          time: formatDateTime(resumeAt, timeZone),
        })
      : t('run.inProgress');
  return (
    <Card className="px-3.5 pt-2">
      <TimelineRow
        summary={{
          icon: 'flash',
          tone: 'violet',
          title: t(run.isManual ? 'run.startedManually' : 'run.started'),
          detail: formatDateTime(run.startedAt, timeZone),
        }}
      />
      {entries.map((entry, index) => (
        <RunEntryRow
          key={index}
          entry={entry}
          isLast={!currentStep && !hasFinished && index === entries.length - 1}
        />
      ))}
      {hasFinished && (
        <TimelineRow
          isLast
          summary={{ icon: 'checkmark', tone: 'green', title: t('run.finished') }}
        />
      )}
      {currentStep && (
        <TimelineRow
          isLast
          summary={{
            ...summarizeStep(currentStep),
            detail: progress,
            badge: { label: t('run.currentStep'), tone: 'blue' },
          }}
        />
      )}
    </Card>
  );
}
