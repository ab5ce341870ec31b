import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { EmptyState } from '@/components/common/EmptyState';
import { FilterChips } from '@/components/common/FilterChips';
import { NoFilterResults } from '@/components/common/NoFilterResults';
import { PagedList } from '@/components/common/PagedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { RunStatus } from '@/services/api/generated';
import { listAutomationRunsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import type { AutomationProps } from './AutomationLoader';
import { FailedRunsNotice } from './FailedRunsNotice';
import { RunCard } from './RunCard';

const STATUSES_BY_FILTER = {
  all: [],
  waiting: ['waiting', 'running'],
  failed: ['failed'],
  done: ['done'],
  cancelled: ['cancelled'],
} satisfies Record<string, RunStatus[]>;

type RunFilter = keyof typeof STATUSES_BY_FILTER;

const FILTERS = Object.keys(STATUSES_BY_FILTER) as RunFilter[];

export function RunLog({ automation }: AutomationProps): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'runs' });
  const [filter, setFilter] = useState<RunFilter>('all');
  const query = usePagedQuery(
    listAutomationRunsOptions({
      query: { automationId: automation.id, statuses: STATUSES_BY_FILTER[filter] },
    }),
  );
  const showsFailedRuns = automation.runCounts.failed > 0 && ['all', 'failed'].includes(filter);

  const empty =
    filter === 'all' ? (
      <EmptyState
        icon="footsteps-outline"
        tone="violet"
        title={t('emptyTitle')}
        message={t(automation.enabled ? 'emptyMessage' : 'emptyMessageOff')}
      />
    ) : (
      <NoFilterResults
        title={t('noMatchesTitle', { filter: t(`statuses.${filter}`) })}
        message={t('noMatchesMessage')}
        clearLabel={t('showAll')}
        onClear={() => setFilter('all')}
      />
    );

  return (
    <>
      {automation.runCounts.started > 0 && (
        <FilterChips
          values={FILTERS}
          value={filter}
          onChange={setFilter}
          getLabel={(value) => t(`statuses.${value}`)}
        />
      )}
      <PagedList
        query={query}
        subject={t('subject')}
        header={showsFailedRuns ? <FailedRunsNotice automation={automation} /> : undefined}
        empty={empty}
        renderItem={(run) => (
          <RunCard
            run={run}
            title={run.contact.displayName}
            leading={<Avatar name={run.contact.displayName} />}
          />
        )}
      />
    </>
  );
}
