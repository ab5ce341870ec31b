import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { NameForm } from '@/components/form/NameForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  createAutomationMutation,
  deleteAutomationMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import type { AutomationProps } from './AutomationLoader';
import { useAutomationUpdate } from './useAutomationUpdate';

export function AutomationMenu({ automation }: AutomationProps): ReactNode {
  const { t } = useTranslation(['automations', 'common']);
  const { id, name, trigger, steps, exitCondition, runCounts } = automation;
  const menu = useDisclosure();
  const renameSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const renaming = useAutomationUpdate(id);
  const duplication = useMutation({
    ...createAutomationMutation(),
    onSuccess: (copy) => {
      showToast({ message: t('menu.duplicated') });
      router.replace(`/automations/${copy.id}`);
    },
  });
  const deletion = useMutation({
    ...deleteAutomationMutation(),
    onSuccess: () => {
      deleteSheet.onClose();
      showToast({ message: t('menu.deleted') });
      closeScreen();
    },
  });

  function duplicateAutomation(): void {
    const copyName = t('menu.copyName', { name }).slice(0, MAX_SHORT_TEXT_LENGTH);
    duplication.mutate({ body: { name: copyName, trigger, steps, exitCondition } });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={menu.onOpen}
      />
      <ActionSheet
        {...menu}
        title={name}
        actions={[
          {
            label: t('menu.rename'),
            icon: 'create-outline',
            tone: 'violet',
            onPress: renameSheet.onOpen,
          },
          {
            label: t('menu.duplicate'),
            icon: 'copy-outline',
            tone: 'blue',
            onPress: duplicateAutomation,
          },
          {
            label: t('common:actions.delete'),
            icon: 'trash-outline',
            tone: 'red',
            onPress: deleteSheet.onOpen,
          },
        ]}
      />
      <Sheet {...renameSheet} title={t('menu.rename')}>
        <NameForm
          label={t('menu.name')}
          hint={t('menu.nameHint')}
          initialName={name}
          requiredMessage={t('menu.nameRequired')}
          onSubmit={(newName) => renaming.mutateAsync({ name: newName }).then(renameSheet.onClose)}
        />
      </Sheet>
      <ConfirmSheet
        {...deleteSheet}
        icon="trash-outline"
        title={t('menu.deleteTitle')}
        message={t('menu.deleteMessage', { count: runCounts.active })}
        confirmLabel={t('menu.deleteConfirm')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({ path: { automation_id: id } })}
      />
    </>
  );
}
