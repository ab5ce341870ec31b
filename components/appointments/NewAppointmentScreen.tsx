import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoBookingTypes } from '@/components/bookingTypes/NoBookingTypes';
import { parseDayParameter } from '@/components/calendar/routeParameters';
import { StackHeader } from '@/components/common/Header';
import { QueryScreen } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { AppointmentPreset } from '@/hooks/useAppointmentForm';
import { useNow } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listBookingTypesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import { getLocalDay } from '@/utils/dates';

import { NewAppointmentForm } from './NewAppointmentForm';

export function NewAppointmentScreen(): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'new' });
  const {
    contactId = '',
    bookingTypeId,
    startAt = '',
    day,
  } = useLocalSearchParams<Partial<AppointmentPreset> & { day?: string }>();
  const { timeZone } = useWorkspace();
  const now = useNow();
  const query = usePagedQuery(listBookingTypesOptions());
  const bookingTypes = flattenPages(query.data);
  const bookingType = bookingTypes.find(({ id }) => id === bookingTypeId) ?? bookingTypes[0];
  const hasStart = isValid(parseISO(startAt));
  const today = getLocalDay(now, timeZone);
  const requestedDay = parseDayParameter(day) ?? getLocalDay(hasStart ? startAt : now, timeZone);

  return (
    <QueryScreen query={query} title={t('title')} subject={t('subject')}>
      {() =>
        bookingType ? (
          <NewAppointmentForm
            bookingTypeQuery={query}
            preset={{ contactId, bookingTypeId: bookingType.id, startAt: hasStart ? startAt : '' }}
            initialDay={requestedDay < today ? today : requestedDay}
          />
        ) : (
          <Screen>
            <StackHeader title={t('title')} />
            <ScreenScroll>
              <NoBookingTypes />
            </ScreenScroll>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
