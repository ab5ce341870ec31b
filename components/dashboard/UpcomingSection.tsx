import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { RowGroup } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { AppointmentSummary } from '@/services/api/generated';
import { formatDateTime } from '@/utils/dates';

interface UpcomingSectionProps {
  appointments: AppointmentSummary[];
}

export function UpcomingSection({ appointments }: UpcomingSectionProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const { timeZone } = useWorkspace();
  if (appointments.length === 0) return null;
  return (
    <Section title={t('upcoming')}>
      <RowGroup>
        {appointments.map(({ id, contact, startAt }) => (
          <Row
            key={id}
            title={contact.displayName}
            subtitle={formatDateTime(startAt, timeZone)}
            leading={<Avatar name={contact.displayName} />}
            onPress={() => router.push(`/appointment/${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
