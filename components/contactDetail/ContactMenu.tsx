import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToAutomationSheet } from '@/components/automations/AddToAutomationSheet';
import { ActionSheet } from '@/components/common/ActionSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ContactResponse } from '@/services/api/generated';
import { closeScreen } from '@/services/navigation';

import { DeleteContactsSheet } from './DeleteContactsSheet';

interface ContactMenuProps extends SheetControl {
  contact: ContactResponse;
  onEditTags: () => void;
  onEditFollowUp: () => void;
}

export function ContactMenu({
  contact,
  onEditTags,
  onEditFollowUp,
  ...control
}: ContactMenuProps): ReactNode {
  const { t } = useTranslation(['contacts', 'common', 'automations']);
  const automationSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  return (
    <>
      <ActionSheet
        {...control}
        title={contact.displayName}
        actions={[
          { label: t('followUp.action'), icon: 'alarm', tone: 'amber', onPress: onEditFollowUp },
          { label: t('detail.editTags'), icon: 'pricetags', tone: 'blue', onPress: onEditTags },
          {
            label: t('automations:add.title'),
            icon: 'flash',
            tone: 'violet',
            onPress: automationSheet.onOpen,
          },
          {
            label: t('detail.merge'),
            icon: 'git-merge',
            tone: 'violet',
            onPress: () => router.push(`/contact/${contact.id}/merge`),
          },
          {
            label: t('common:actions.delete'),
            icon: 'trash',
            tone: 'red',
            onPress: deleteSheet.onOpen,
          },
        ]}
      />
      <AddToAutomationSheet {...automationSheet} selection={{ ids: [contact.id] }} />
      <DeleteContactsSheet
        {...deleteSheet}
        selection={{ ids: [contact.id] }}
        onDeleted={closeScreen}
      />
    </>
  );
}
