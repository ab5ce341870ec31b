import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_STYLES, CHANNELS } from '@/components/channels/channelStyles';
import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Channel, ContactResponse } from '@/services/api/generated';

/** Asks for a contact, and then for a channel if the contact has several. */
export function NewMessageSheet({ isOpen, onClose }: SheetControl): ReactNode {
  const { t } = useTranslation('inbox');
  const channelSheet = useDisclosure();
  const [recipient, setRecipient] = useState<ContactResponse>();

  function listChannelActions(contact: ContactResponse): SheetAction[] {
    const addresses: Partial<Record<Channel, string | null>> = {
      email: contact.email,
      sms: contact.phone,
      ig: contact.igHandle,
      fb: contact.fbId,
    };
    const channels = CHANNELS.filter((channel) => addresses[channel]);
    // A contact with none of these addresses wrote from an Instagram account that hides its handle.
    return (channels.length > 0 ? channels : ['ig' as const]).map((channel) => ({
      ...CHANNEL_STYLES[channel],
      label: t(`channel.${channel}`),
      onPress: () => router.push(`/conversation/new?contactId=${contact.id}&channel=${channel}`),
    }));
  }

  function selectRecipient(contact: ContactResponse): void {
    const actions = listChannelActions(contact);
    setRecipient(contact);
    if (actions.length === 1) actions[0]?.onPress();
    else channelSheet.onOpen();
  }

  return (
    <>
      <ContactPickerSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('list.newMessage')}
        onSelect={selectRecipient}
      />
      {recipient && (
        <ActionSheet
          {...channelSheet}
          title={t('list.messageTo', { name: recipient.displayName })}
          actions={listChannelActions(recipient)}
        />
      )}
    </>
  );
}
