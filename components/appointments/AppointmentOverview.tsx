import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { RowGroup } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { copyText } from '@/services/clipboard';
import { joinDetails } from '@/utils/details';

import { formatSessionNumber } from './appointmentLabels';
import type { AppointmentProps } from './AppointmentLoader';
import { AppointmentPaymentRow } from './AppointmentPaymentRow';

export function AppointmentOverview({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'detail' });
  const { contact, clientName, sessionNumber, status, locationType, location } = appointment;
  const contactDetails = [
    status === 'cancelled' ? contact.email : formatSessionNumber(sessionNumber),
    clientName !== contact.displayName && t('bookedAs', { name: clientName }),
  ];
  return (
    <RowGroup>
      <Row
        title={contact.displayName}
        subtitle={joinDetails(contactDetails)}
        leading={<Avatar name={contact.displayName} />}
        onPress={() => router.push(`/contact/${contact.id}`)}
      />
      <AppointmentPaymentRow appointment={appointment} />
      {locationType === 'address' && location !== '' && (
        <Row
          title={t('inPerson')}
          subtitle={location}
          leading={<IconTile icon="location-outline" tone="sky" />}
          action={
            <IconButton
              icon="copy-outline"
              label={t('copyAddress')}
              onPress={() => void copyText(location)}
            />
          }
        />
      )}
      {locationType === 'video' && location === '' && status === 'booked' && (
        <Row
          title={t('addVideoLink')}
          subtitle={t('addVideoLinkSubtitle')}
          leading={<IconTile icon="videocam-off-outline" tone="amber" />}
          onPress={() => router.push(`/booking-type/${appointment.bookingTypeId}/edit`)}
        />
      )}
    </RowGroup>
  );
}
