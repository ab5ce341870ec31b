import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import type { AppointmentDetail } from '@/services/api/generated';
import { getAppointmentOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export interface AppointmentProps {
  appointment: AppointmentDetail;
}

/** Loads the appointment that the `id` route parameter names. `children` renders the screen. */
export function AppointmentLoader({
  children,
}: {
  children: (appointment: AppointmentDetail) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'detail' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getAppointmentOptions({ path: { appointment_id: id } }));
  return (
    <QueryScreen query={query} title={t('title')} subject={t('subject')}>
      {children}
    </QueryScreen>
  );
}
