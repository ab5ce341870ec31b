import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallButton } from '@/components/calls/CallButton';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { useWorkspace } from '@/context/WorkspaceContext';
import { formatDateTime, formatDuration, formatTimeZone } from '@/utils/dates';
import { joinDetails } from '@/utils/details';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

import { formatClientTime, formatOtherYear } from './appointmentLabels';
import type { AppointmentProps } from './AppointmentLoader';
import { AppointmentStatusBadge } from './AppointmentStatusBadge';

export function AppointmentHeader({ appointment }: AppointmentProps): ReactNode {
  const { timeZone } = useWorkspace();
  const { name, startAt, endAt, status } = appointment;
  const zones = [formatTimeZone(timeZone), formatClientTime(appointment, timeZone)];
  const facts = [
    formatDuration(differenceInMinutes(endAt, startAt)),
    formatOtherYear(startAt, timeZone),
  ];
  return (
    <StackHeader
      title={name}
      subtitle={joinDetails(facts)}
      actions={<AppointmentStatusBadge status={status} />}
    >
      <View className="gap-0.5">
        <AppText variant="title">{formatDateTime(startAt, timeZone)}</AppText>
        <AppText variant="secondary">{joinDetails(zones)}</AppText>
      </View>
      {status === 'booked' && <JoinButton appointment={appointment} />}
    </StackHeader>
  );
}

function JoinButton({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'detail' });
  const { country } = useWorkspace();
  const { videoUrl, locationType, clientPhone, contact } = appointment;
  const phone = clientPhone ?? contact.phone;
  if (videoUrl)
    return <Button label={t('join')} icon="videocam" onPress={() => void openURL(videoUrl)} />;
  if (locationType !== 'phone' || !phone) return null;
  return (
    <CallButton
      label={t('call', { phone: formatPhoneNumber(phone, country) })}
      contact={contact}
      phone={phone}
    />
  );
}
