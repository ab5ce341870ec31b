import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { updateConversationMutation } from '@/services/api/generated/@tanstack/react-query.gen';

/** Marks the conversation read while its screen is focused and the app is in the foreground. */
export function useMarkRead(conversationId: string, hasUnreadMessages: boolean): void {
  const { mutate } = useMutation({
    ...updateConversationMutation(),
    meta: { showsErrorInline: true },
  });

  useFocusEffect(
    useCallback(() => {
      if (!hasUnreadMessages) return;
      function markRead(): void {
        if (AppState.currentState !== 'background')
          mutate({ path: { conversation_id: conversationId }, body: { isUnread: false } });
      }
      markRead();
      const subscription = AppState.addEventListener('change', markRead);
      return () => subscription.remove();
    }, [conversationId, hasUnreadMessages, mutate]),
  );
}
