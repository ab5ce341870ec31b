import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { listBookingMessagesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { BookingMessageForm } from './BookingMessageForm';

export function EditBookingMessageScreen(): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'messages' });
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const query = useQuery(listBookingMessagesOptions());
  return (
    <QueryScreen query={query} title={t('title')} subject={t('subject')}>
      {({ items, mergeFields }) => {
        const message = items.find((item) => item.kind === kind);
        return message ? (
          <BookingMessageForm message={message} mergeFields={mergeFields} />
        ) : (
          <NotFoundScreen />
        );
      }}
    </QueryScreen>
  );
}
