import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHANNEL_STYLES } from '@/components/channels/channelStyles';
import { ActionSheet } from '@/components/common/ActionSheet';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { HeaderSurface } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { useConversationActions } from '@/components/inbox/useConversationActions';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ConversationDetail } from '@/services/api/generated';
import { closeScreen } from '@/services/navigation';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

import { AssigneeChoices } from './AssigneeChoices';

export function ThreadHeader({ conversation }: { conversation: ConversationDetail }): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const { country } = useWorkspace();
  const menu = useDisclosure();
  const assignSheet = useDisclosure();
  const { contact, channel, assignee, isDone, lastAt } = conversation;
  const phone = contact.phone && formatPhoneNumber(contact.phone, country);
  const address = { email: contact.email, sms: phone, call: phone, ig: null, fb: null }[channel];
  const openContact = (): void => router.push(`/contact/${contact.id}`);
  const stateActions = useConversationActions({ ...conversation, unread: 0 }).map((action) => ({
    ...action,
    onPress: () => {
      action.onPress();
      closeScreen();
    },
  }));

  return (
    <>
      <HeaderSurface>
        <View className="min-h-12 flex-row items-center gap-3">
          <IconButton
            icon="arrow-back"
            label={t('common:actions.back')}
            variant="outlined"
            onPress={closeScreen}
          />
          <Touchable
            aria-label={t('thread.openContact', { name: contact.displayName })}
            onPress={openContact}
            className="min-h-11 flex-1 flex-row items-center gap-2.5"
          >
            <Avatar name={contact.displayName} />
            <View className="flex-1">
              <AppText variant="heading" numberOfLines={1}>
                {contact.displayName}
              </AppText>
              <View className="flex-row items-center gap-1.5">
                <Icon
                  name={CHANNEL_STYLES[channel].icon}
                  size={13}
                  color={CHANNEL_STYLES[channel].tone}
                />
                <AppText variant="secondary" numberOfLines={1} className="flex-1">
                  {address ?? t(`channel.${channel}`)}
                </AppText>
              </View>
            </View>
          </Touchable>
          {lastAt && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common:actions.more')}
              variant="outlined"
              onPress={menu.onOpen}
            />
          )}
        </View>
        {(assignee || isDone) && (
          <View className="flex-row flex-wrap gap-2">
            {isDone && (
              <Badge icon="checkmark-circle" tone="green" label={t('filter.done.label')} />
            )}
            {assignee && (
              <Badge
                icon="person"
                tone="blue"
                label={t('assign.assignedTo', { name: assignee.name })}
              />
            )}
          </View>
        )}
      </HeaderSurface>
      <ActionSheet
        {...menu}
        title={contact.displayName}
        actions={[
          ...stateActions,
          {
            label: t('assign.action'),
            icon: 'person-add',
            tone: 'violet',
            onPress: assignSheet.onOpen,
          },
          {
            label: t('actions.viewContact'),
            icon: 'person-circle',
            tone: 'sky',
            onPress: openContact,
          },
        ]}
      />
      <Sheet {...assignSheet} title={t('assign.title')}>
        <AssigneeChoices conversation={conversation} onAssigned={assignSheet.onClose} />
      </Sheet>
    </>
  );
}
