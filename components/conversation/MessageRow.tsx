import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallCard } from '@/components/calls/CallCard';
import { AppText } from '@/components/common/AppText';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useNow } from '@/hooks/useNow';
import type { MessageResponse } from '@/services/api/generated';
import { formatDate, getLocalDay, shiftDay } from '@/utils/dates';

import { AutomatedMessage } from './AutomatedMessage';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  message: MessageResponse;
  previous?: MessageResponse;
}

export const MessageRow = memo(function MessageRow({
  message,
  previous,
}: MessageRowProps): ReactNode {
  const { timeZone } = useWorkspace();
  const startsDay =
    !previous || getLocalDay(previous.sentAt, timeZone) !== getLocalDay(message.sentAt, timeZone);
  return (
    <View className="px-4 pb-3">
      {startsDay && <DayDivider sentAt={message.sentAt} />}
      <MessageContent message={message} />
    </View>
  );
});

function MessageContent({ message }: { message: MessageResponse }): ReactNode {
  if (message.channel === 'call') return <CallCard call={message} />;
  if (message.conversationId === null)
    return <AutomatedMessage key={message.id} message={message} />;
  return <MessageBubble message={message} />;
}

function DayDivider({ sentAt }: { sentAt: string }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'thread' });
  const { timeZone } = useWorkspace();
  const now = useNow();
  const today = getLocalDay(now, timeZone);
  const relativeLabels = { [today]: t('today'), [shiftDay(today, -1)]: t('yesterday') };
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="h-px flex-1 bg-border" />
      <AppText variant="badge" color="muted" role="heading">
        {relativeLabels[getLocalDay(sentAt, timeZone)] ?? formatDate(sentAt, timeZone, now)}
      </AppText>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}
