import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge, CountBadge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SwipeActions } from '@/components/contacts/SwipeActions';
import { formatPreview, isFailedReply } from '@/components/conversation/messageText';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ConversationListItem } from '@/services/api/generated';
import { getInitials } from '@/utils/avatars';
import { formatAge } from '@/utils/dates';

import { ChannelAvatar } from './ChannelAvatar';
import { useConversationActions } from './useConversationActions';

interface ConversationRowProps {
  conversation: ConversationListItem;
  now: Date;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  now,
}: ConversationRowProps): ReactNode {
  const { t } = useTranslation('inbox');
  const { timeZone } = useWorkspace();
  const actions = useConversationActions(conversation);
  const { id, contact, channel, unread, lastAt, lastMessage, assignee, isDone } = conversation;
  const preview = lastMessage && formatPreview(lastMessage);
  const age = lastAt && formatAge(lastAt, timeZone, now);
  const labelParts = [
    contact.displayName,
    t(`channel.${channel}`),
    unread > 0 && t('list.unread', { count: unread }),
    preview,
    age,
  ];

  return (
    <SwipeActions itemId={id} actions={actions} isEnabled>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => router.push(`/conversation/${id}`)}
      >
        <Card className="flex-row items-center gap-3.5 px-3.5 py-3">
          <ChannelAvatar name={contact.displayName} channel={channel} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row items-center gap-2">
              <AppText variant="row" numberOfLines={1} className="flex-1">
                {contact.displayName}
              </AppText>
              <AppText variant="caption">{age}</AppText>
            </View>
            <View className="min-h-5 flex-row items-center gap-1.5">
              <AppText
                variant={unread > 0 ? 'label' : 'secondary'}
                color={lastMessage && isFailedReply(lastMessage) ? 'red' : undefined}
                numberOfLines={1}
                className="flex-1"
              >
                {preview}
              </AppText>
              {assignee && <Badge icon="person" label={getInitials(assignee.name)} />}
              {isDone && <Icon name="checkmark-circle" size={18} color="green" />}
              <CountBadge count={unread} />
            </View>
          </View>
        </Card>
      </Touchable>
    </SwipeActions>
  );
});
