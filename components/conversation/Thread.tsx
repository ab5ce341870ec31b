import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { QueryContent, QueryScreen } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useBottomInset } from '@/components/common/tabBarLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useVisibleConversation } from '@/hooks/useVisibleConversation';
import {
  getConversationOptions,
  listMessagesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

import { MessageList } from './MessageList';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useMarkRead } from './useMarkRead';

const KEYBOARD_GAP = 8;

export function Thread({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'thread' });
  const bottomInset = useBottomInset();
  const path = { conversation_id: conversationId };
  const query = useQuery({ ...getConversationOptions({ path }), staleTime: 0 });
  const messagesQuery = usePagedQuery(listMessagesOptions({ path }));
  useVisibleConversation(conversationId);
  useMarkRead(conversationId, messagesQuery.isSuccess && Boolean(query.data?.unread));

  return (
    <QueryScreen
      query={query}
      title={t('title')}
      subject={t('subject')}
      skeleton={<ThreadSkeleton />}
    >
      {(conversation) => (
        <Screen>
          <ThreadHeader conversation={conversation} />
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the home indicator, so the footer's inset can go behind it.
            keyboardVerticalOffset={KEYBOARD_GAP - bottomInset}
            style={{ flex: 1 }}
          >
            <QueryContent
              query={messagesQuery}
              subject={t('subject')}
              skeleton={<ThreadSkeleton />}
            >
              {() => <MessageList conversation={conversation} query={messagesQuery} />}
            </QueryContent>
            <ThreadFooter conversation={conversation} />
          </KeyboardAvoidingView>
        </Screen>
      )}
    </QueryScreen>
  );
}
