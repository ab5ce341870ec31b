import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartCall } from '@/components/calls/useStartCall';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { NoteSheet } from '@/components/timeline/NoteSheet';
import { useContactEdits } from '@/hooks/useContactEdits';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ContactResponse } from '@/services/api/generated';

const ADDRESS_FIELDS = { call: 'phone', sms: 'phone', email: 'email' } as const;

type ContactChannel = keyof typeof ADDRESS_FIELDS;

export interface ContactActions {
  callContact: (contact: ContactResponse) => void;
  textContact: (contact: ContactResponse) => void;
  emailContact: (contact: ContactResponse) => void;
  writeNote: (contact: ContactResponse) => void;
  /** Render this once. */
  sheets: ReactNode;
}

export function useContactActions(): ContactActions {
  const { t } = useTranslation(['contacts', 'common']);
  const isOnline = useIsOnline();
  const { startCall, callSheet } = useStartCall();
  const { addNote } = useContactEdits();
  const [activeContact, setActiveContact] = useState<ContactResponse | null>(null);
  const [activeChannel, setActiveChannel] = useState<ContactChannel>('call');
  const [openSheet, setOpenSheet] = useState<'missingAddress' | 'offline' | 'note' | null>(null);
  const addressField = ADDRESS_FIELDS[activeChannel];

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openChannel(contact: ContactResponse, channel: ContactChannel): void {
    setActiveContact(contact);
    setActiveChannel(channel);
    if (!contact[ADDRESS_FIELDS[channel]]) setOpenSheet('missingAddress');
    else if (!isOnline) setOpenSheet('offline');
    else if (channel === 'call' && contact.phone) void startCall(contact, contact.phone);
    else router.push(`/conversation/new?contactId=${contact.id}&channel=${channel}`);
  }

  return {
    callContact: (contact) => openChannel(contact, 'call'),
    textContact: (contact) => openChannel(contact, 'sms'),
    emailContact: (contact) => openChannel(contact, 'email'),
    writeNote: (contact) => {
      setActiveContact(contact);
      setOpenSheet('note');
    },
    sheets: activeContact && (
      <>
        {callSheet}
        <ConfirmSheet
          isOpen={openSheet === 'missingAddress'}
          onClose={closeSheet}
          icon={addressField === 'phone' ? 'call-outline' : 'mail-outline'}
          tone="blue"
          title={t(`actions.missingTitle.${addressField}`)}
          message={t('actions.missingMessage', { name: activeContact.displayName })}
          confirmLabel={t(`actions.addAddress.${addressField}`)}
          onConfirm={() => {
            closeSheet();
            router.push(`/contact/${activeContact.id}/edit`);
          }}
        />
        <ConfirmSheet
          isOpen={openSheet === 'offline'}
          onClose={closeSheet}
          icon="cloud-offline-outline"
          tone="amber"
          title={t(`actions.offlineTitle.${activeChannel}`)}
          message={t('actions.offlineMessage')}
          cancelLabel={t('notes.add')}
          onCancel={() => setOpenSheet('note')}
          confirmLabel={t('common:actions.ok')}
          onConfirm={closeSheet}
        />
        <NoteSheet
          key={activeContact.id}
          isOpen={openSheet === 'note'}
          onClose={closeSheet}
          title={t('notes.add')}
          onSave={(body) => addNote(activeContact, body)}
        />
      </>
    ),
  };
}
