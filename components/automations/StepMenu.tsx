import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/ActionSheet';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { MoreMenu } from '@/components/common/MoreMenu';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toast';

import type { AutomationProps } from './AutomationLoader';
import { type StepLocation, moveStep } from './stepTree';
import { useAutomationUpdate } from './useAutomationUpdate';

interface StepMenuProps extends AutomationProps {
  location: StepLocation;
  onDelete: () => void;
}

export function StepMenu({ automation, location, onDelete }: StepMenuProps): ReactNode {
  const { t } = useTranslation(['automations', 'common']);
  const { step, index, listLength } = location;
  const confirmation = useDisclosure();
  const reordering = useAutomationUpdate(automation.id);

  function moveToIndex(toIndex: number): void {
    const message = t('step.moved', { position: toIndex + 1, total: listLength });
    reordering.mutate(
      { steps: moveStep(automation.steps, step.id, toIndex) },
      { onSuccess: () => showToast({ message }) },
    );
  }

  const actions: SheetAction[] = [];
  if (index > 0)
    actions.push({
      label: t('step.moveUp'),
      icon: 'arrow-up',
      tone: 'slate',
      onPress: () => moveToIndex(index - 1),
    });
  if (index < listLength - 1)
    actions.push({
      label: t('step.moveDown'),
      icon: 'arrow-down',
      tone: 'slate',
      onPress: () => moveToIndex(index + 1),
    });
  actions.push({
    label: t('common:actions.delete'),
    icon: 'trash-outline',
    tone: 'red',
    onPress: confirmation.onOpen,
  });

  return (
    <>
      <MoreMenu title={t('step.menu')} actions={actions} />
      <ConfirmSheet
        {...confirmation}
        icon="trash-outline"
        title={t('step.deleteTitle')}
        message={t(step.type === 'branch' ? 'step.deleteBranchMessage' : 'step.deleteMessage')}
        confirmLabel={t('step.delete')}
        onConfirm={() => {
          confirmation.onClose();
          onDelete();
        }}
      />
    </>
  );
}
