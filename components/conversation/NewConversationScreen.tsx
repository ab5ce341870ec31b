import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ConversationOpen } from '@/services/api/generated';
import { openConversationMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import { Thread } from './Thread';
import { ThreadSkeleton } from './ThreadSkeleton';

/** Shows the conversation of `contactId` on `channel`, which it creates if needed. */
export function NewConversationScreen(): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'thread' });
  const { contactId, channel } = useLocalSearchParams<ConversationOpen>();
  const { mutate, data, error } = useMutation({
    ...openConversationMutation(),
    meta: { showsErrorInline: true, skipsRefetch: true },
  });
  const isOnline = useIsOnline();
  const requestConversation = useCallback(
    () => mutate({ body: { contactId, channel } }),
    [mutate, contactId, channel],
  );
  // isOnline repeats the request when the connection returns.
  useEffect(() => {
    if (!data) requestConversation();
  }, [requestConversation, data, isOnline]);

  return (
    <QueryScreen
      query={{ data, error, refetch: requestConversation }}
      title={t('title')}
      subject={t('subject')}
      skeleton={<ThreadSkeleton />}
    >
      {({ id }) => <Thread conversationId={id} />}
    </QueryScreen>
  );
}
