import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { RetryNotice } from '@/components/common/RetryNotice';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listOverlappingAppointmentsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import { formatDateTime } from '@/utils/dates';

import type { TimeOffRange } from './timeOffValues';

export function OverlappingAppointments({ range }: { range: TimeOffRange }): ReactNode {
  const { t } = useTranslation('availability');
  const { timeZone } = useWorkspace();
  const query = usePagedQuery(
    listOverlappingAppointmentsOptions({ query: { from: range.startAt, to: range.endAt } }),
  );
  const appointments = flattenPages(query.data);

  if (query.isPending)
    return (
      <Skeleton>
        <SkeletonRows rowCount={1} />
      </Skeleton>
    );
  if (query.isError)
    return <RetryNotice message={t('timeOff.overlapFailed')} onRetry={query.refetch} />;
  if (appointments.length === 0)
    return <Notice tone="green" icon="checkmark-circle" message={t('timeOff.noOverlap')} />;
  return (
    <Section title={t('timeOff.overlapTitle')}>
      <Notice tone="amber" icon="alert-circle" message={t('timeOff.overlapMessage')} />
      <RowGroup>
        {appointments.map(({ id, name, startAt, contact }) => (
          <Row
            key={id}
            title={contact.displayName}
            subtitle={`${formatDateTime(startAt, timeZone)}\n${name}`}
            leading={<Avatar name={contact.displayName} />}
            onPress={() => router.push(`/appointment/${id}`)}
          />
        ))}
      </RowGroup>
      <ShowMoreButton query={query} />
    </Section>
  );
}
