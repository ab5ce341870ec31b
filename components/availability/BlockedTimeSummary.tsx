import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import {
  listExternalCalendarsOptions,
  listTimeOffOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

import { formatTimeOffRange } from './timeOffValues';

export function BlockedTimeSummary(): ReactNode {
  const { t } = useTranslation('availability');
  const { timeZone } = useWorkspace();
  const nextTimeOff = useQuery(listTimeOffOptions()).data?.items[0];
  const calendars = useQuery(listExternalCalendarsOptions()).data?.items ?? [];
  const hasSyncFailure = calendars.some((calendar) => calendar.errorCode !== null);
  return (
    <Section title={t('hours.blockedTime')}>
      <RowGroup>
        <Row
          title={t('timeOff.title')}
          subtitle={
            nextTimeOff
              ? `${formatTimeOffRange(nextTimeOff, timeZone)} · ${nextTimeOff.label}`
              : t('timeOff.summary')
          }
          leading={<IconTile icon="sunny-outline" tone="amber" />}
          onPress={() => router.push('/time-off')}
        />
        <Row
          title={t('calendars.title')}
          subtitle={calendars.map(({ name }) => name).join(', ') || t('calendars.summary')}
          leading={<IconTile icon="sync-outline" tone="blue" />}
          badge={hasSyncFailure && <Badge tone="red" label={t('calendars.failing')} />}
          onPress={() => router.push('/settings/calendars')}
        />
      </RowGroup>
    </Section>
  );
}
