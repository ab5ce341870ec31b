import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { setAppointmentNoShowMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

interface NoShowControl {
  setNoShow: (isNoShow: boolean) => void;
  isPending: boolean;
}

export function useNoShow(appointmentId: string): NoShowControl {
  const { t } = useTranslation('appointments', { keyPrefix: 'noShow' });
  const { mutate, isPending } = useMutation({
    ...setAppointmentNoShowMutation(),
    onSuccess: ({ status }) =>
      showToast({ message: t(status === 'no_show' ? 'marked' : 'undone') }),
  });
  return {
    setNoShow: (isNoShow) =>
      mutate({ path: { appointment_id: appointmentId }, body: { isNoShow } }),
    isPending,
  };
}
