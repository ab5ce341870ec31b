import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MoreMenu } from '@/components/common/MoreMenu';
import { Sheet } from '@/components/common/Sheet';
import { useConversationActions } from '@/components/inbox/useConversationActions';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ConversationDetail } from '@/services/api/generated';
import { closeScreen } from '@/services/navigation';

import { AssigneeChoices } from './AssigneeChoices';

export function ThreadMenu({ conversation }: { conversation: ConversationDetail }): ReactNode {
  const { t } = useTranslation('inbox');
  const assignSheet = useDisclosure();
  const { contact } = conversation;
  const stateActions = useConversationActions({ ...conversation, unread: 0 }).map((action) => ({
    ...action,
    onPress: () => {
      action.onPress();
      closeScreen();
    },
  }));
  return (
    <>
      <MoreMenu
        title={contact.displayName}
        actions={[
          ...stateActions,
          {
            label: t('assign.action'),
            icon: 'person-add-outline',
            tone: 'violet',
            onPress: assignSheet.onOpen,
          },
          {
            label: t('actions.viewContact'),
            icon: 'person-circle-outline',
            tone: 'sky',
            onPress: () => router.push(`/contact/${contact.id}`),
          },
        ]}
      />
      <Sheet {...assignSheet} title={t('assign.title')}>
        <AssigneeChoices conversation={conversation} onAssigned={assignSheet.onClose} />
      </Sheet>
    </>
  );
}
