import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { useColors } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { AppointmentSummary } from '@/services/api/generated';
import { formatDay, formatTime, getLocalDay } from '@/utils/dates';
import { joinDetails } from '@/utils/details';
import type { Tone } from '@/utils/theme';

import { formatOtherYear } from './appointmentLabels';
import { AppointmentStatusBadge } from './AppointmentStatusBadge';

/** One of a contact's appointments, for a RowGroup. */
export function AppointmentRow({ appointment }: { appointment: AppointmentSummary }): ReactNode {
  const { t } = useTranslation('appointments');
  const { timeZone } = useWorkspace();
  const { id, name, startAt, status, color, paymentState } = appointment;
  const day = getLocalDay(startAt, timeZone);
  const tone = status === 'cancelled' ? 'slate' : color;
  const details = [
    `${formatDay(day, 'EEE')} ${formatTime(startAt, timeZone)}`,
    formatOtherYear(startAt, timeZone),
    paymentState !== 'unpaid' && t(`paymentState.${paymentState}`),
  ];
  return (
    <Row
      title={name}
      subtitle={joinDetails(details)}
      leading={<DateTile day={day} tone={tone} />}
      badge={status !== 'completed' && <AppointmentStatusBadge status={status} />}
      onPress={() => router.push(`/appointment/${id}`)}
    />
  );
}

function DateTile({ day, tone }: { day: string; tone: Tone }): ReactNode {
  return (
    <View
      className="min-h-11 min-w-11 items-center justify-center rounded-button px-1"
      style={{ backgroundColor: useColors()[`${tone}-tint`] }}
    >
      <AppText variant="badge" color={tone} className="-mb-0.5">
        {formatDay(day, 'MMM')}
      </AppText>
      <AppText variant="section" color={tone}>
        {formatDay(day, 'd')}
      </AppText>
    </View>
  );
}
