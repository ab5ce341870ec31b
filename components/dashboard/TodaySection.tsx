import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentStatusBadge } from '@/components/appointments/AppointmentStatusBadge';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNow } from '@/hooks/useNow';
import type { AppointmentSummary } from '@/services/api/generated';
import { formatTime } from '@/utils/dates';

export function TodaySection({ appointments }: { appointments: AppointmentSummary[] }): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'today' });
  const now = useNow();
  const nextAppointment = appointments.find(
    ({ status, endAt }) => status === 'booked' && new Date(endAt) > now,
  );
  return (
    <Section
      title={t('title')}
      action={{ label: t('openCalendar'), onPress: () => router.navigate('/calendar?view=day') }}
    >
      <RowGroup>
        {appointments.map((appointment) => (
          <TodayRow
            isNext={appointment === nextAppointment}
            key={appointment.id}
            appointment={appointment}
          />
        ))}
        {appointments.length === 0 && (
          <Row
            title={t('emptyTitle')}
            subtitle={t('emptyMessage')}
            leading={<IconTile icon="sunny" tone="amber" />}
            onPress={() => router.navigate('/calendar?view=types')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function TodayRow({
  appointment,
  isNext,
}: {
  appointment: AppointmentSummary;
  isNext: boolean;
}): ReactNode {
  const { timeZone } = useWorkspace();
  const { id, contact, name, startAt, status, videoUrl } = appointment;
  return (
    <Row
      title={contact.displayName}
      subtitle={`${formatTime(startAt, timeZone)} · ${name}`}
      leading={<Avatar name={contact.displayName} />}
      badge={
        status === 'booked' || status === 'completed' ? undefined : (
          <AppointmentStatusBadge status={status} />
        )
      }
      action={isNext && videoUrl ? <JoinButton url={videoUrl} /> : null}
      onPress={() => router.push(`/appointment/${id}`)}
    />
  );
}

function JoinButton({ url }: { url: string }): ReactNode {
  const { t } = useTranslation('dashboard');
  const props = { label: t('today.join'), onPress: () => void openURL(url) };
  return useIsNarrowScreen() ? (
    <IconButton {...props} icon="videocam" variant="primary" />
  ) : (
    <Button {...props} icon="videocam" size="small" />
  );
}
