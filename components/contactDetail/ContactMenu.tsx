import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToAutomationSheet } from '@/components/automations/AddToAutomationSheet';
import { MoreMenu } from '@/components/common/MoreMenu';
import { useContactExport } from '@/hooks/useContactExport';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ContactResponse } from '@/services/api/generated';
import { closeScreen } from '@/services/navigation';

import { DeleteContactsSheet } from './DeleteContactsSheet';

interface ContactMenuProps {
  contact: ContactResponse;
  onEditTags: () => void;
  onEditFollowUp: () => void;
}

export function ContactMenu({ contact, onEditTags, onEditFollowUp }: ContactMenuProps): ReactNode {
  const { t } = useTranslation(['contacts', 'common', 'automations']);
  const automationSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const { exportContacts } = useContactExport();
  const selection = { ids: [contact.id] };
  return (
    <>
      <MoreMenu
        title={contact.displayName}
        actions={[
          {
            label: t('followUp.action'),
            icon: 'alarm-outline',
            tone: 'amber',
            onPress: onEditFollowUp,
          },
          {
            label: t('detail.editTags'),
            icon: 'pricetags-outline',
            tone: 'blue',
            onPress: onEditTags,
          },
          {
            label: t('automations:add.title'),
            icon: 'flash-outline',
            tone: 'violet',
            onPress: automationSheet.onOpen,
          },
          {
            label: t('detail.merge'),
            icon: 'git-merge-outline',
            tone: 'sky',
            onPress: () => router.push(`/contact/${contact.id}/merge`),
          },
          {
            label: t('detail.export'),
            icon: 'share-outline',
            tone: 'green',
            onPress: () => exportContacts(selection),
          },
          {
            label: t('common:actions.delete'),
            icon: 'trash-outline',
            tone: 'red',
            onPress: deleteSheet.onOpen,
          },
        ]}
      />
      <AddToAutomationSheet {...automationSheet} selection={selection} />
      <DeleteContactsSheet {...deleteSheet} selection={selection} onDeleted={closeScreen} />
    </>
  );
}
