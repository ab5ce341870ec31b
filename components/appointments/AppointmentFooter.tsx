import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/Screen';
import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNoShow } from '@/hooks/useNoShow';
import type { AppointmentStatus } from '@/services/api/generated';

import { getClientName } from './appointmentLabels';
import type { AppointmentProps } from './AppointmentLoader';
import { CancelAppointmentSheet } from './CancelAppointmentSheet';

export function AppointmentFooter({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation('appointments');
  const { id, status, contactId, bookingTypeId, manageUrl } = appointment;
  const { setNoShow, isPending } = useNoShow(id);
  const cancelSheet = useDisclosure();
  const linkSheet = useDisclosure();
  const isNoShow = status === 'no_show';

  const bookAgainButton: ButtonProps = {
    label: t('detail.bookAgain'),
    variant: 'primary',
    onPress: () =>
      router.push({ pathname: '/appointment/new', params: { contactId, bookingTypeId } }),
  };
  const noShowButton: ButtonProps = {
    label: t(isNoShow ? 'noShow.undo' : 'noShow.mark'),
    isLoading: isPending,
    onPress: () => setNoShow(!isNoShow),
  };
  const buttonsByStatus: Record<AppointmentStatus, ButtonProps[]> = {
    pending_payment: [
      { label: t('hold.link'), onPress: linkSheet.onOpen },
      { label: t('hold.release'), variant: 'danger', onPress: cancelSheet.onOpen },
    ],
    booked: [
      { label: t('reschedule.title'), onPress: () => router.push(`/appointment/${id}/reschedule`) },
      { label: t('cancel.action'), variant: 'danger', onPress: cancelSheet.onOpen },
    ],
    completed: [noShowButton, bookAgainButton],
    no_show: [noShowButton, bookAgainButton],
    cancelled: [bookAgainButton],
  };

  return (
    <>
      <ScreenFooter>
        {buttonsByStatus[status].map((button) => (
          <Button key={button.label} variant="secondary" {...button} />
        ))}
      </ScreenFooter>
      <CancelAppointmentSheet {...cancelSheet} appointment={appointment} />
      <ShareLinkSheet
        {...linkSheet}
        title={t('hold.link')}
        message={t('hold.linkMessage', { name: getClientName(appointment) })}
        url={manageUrl}
      />
    </>
  );
}
