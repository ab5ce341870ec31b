import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Thread } from './Thread';

export function ConversationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Thread key={id} conversationId={id} />;
}
