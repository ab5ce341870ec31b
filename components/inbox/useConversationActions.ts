import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/ActionSheet';
import type { ConversationListItem } from '@/services/api/generated';
import { updateConversationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

type ConversationState = Pick<ConversationListItem, 'id' | 'unread' | 'isDone'>;

/** Returns the actions that toggle a conversation's unread and done states. */
export function useConversationActions({ id, unread, isDone }: ConversationState): SheetAction[] {
  const { t } = useTranslation(['inbox', 'common']);
  const path = { conversation_id: id };
  const update = useMutation(updateConversationMutation());
  const markDone = useMutation({
    ...updateConversationMutation(),
    // FlashList may have given this row to another conversation, so the id comes from the request.
    onSuccess: (_conversation, request) =>
      showToast({
        message: t('actions.markedDone'),
        action: {
          label: t('common:actions.undo'),
          onPress: () => update.mutate({ path: request.path, body: { isDone: false } }),
        },
      }),
  });

  return [
    {
      label: t(unread > 0 ? 'actions.markRead' : 'actions.markUnread'),
      icon: unread > 0 ? 'mail-open-outline' : 'mail-unread-outline',
      tone: 'blue',
      onPress: () => update.mutate({ path, body: { isUnread: unread === 0 } }),
    },
    {
      label: t(isDone ? 'actions.reopen' : 'actions.markDone'),
      icon: isDone ? 'arrow-undo-outline' : 'checkmark-circle-outline',
      tone: 'green',
      onPress: () => (isDone ? update : markDone).mutate({ path, body: { isDone: !isDone } }),
    },
  ];
}
