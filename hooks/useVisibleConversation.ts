import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

const focusedConversationIds = new Set<string>();

/** Marks the conversation as visible while its screen is focused. */
export function useVisibleConversation(conversationId: string): void {
  useFocusEffect(
    useCallback(() => {
      focusedConversationIds.add(conversationId);
      return () => void focusedConversationIds.delete(conversationId);
    }, [conversationId]),
  );
}

export function getVisibleConversationIds(): string[] {
  return AppState.currentState === 'background' ? [] : [...focusedConversationIds];
}
