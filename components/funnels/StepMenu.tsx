import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FunnelStep } from '@/services/api/generated';
import {
  deletePageMutation,
  duplicatePageMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { copyText } from '@/services/clipboard';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';

export interface StepMenuProps {
  step: FunnelStep;
  stepCount: number;
  onMove: (toIndex: number) => void;
}

export function StepMenu({ step, stepCount, onMove }: StepMenuProps): ReactNode {
  const { t } = useTranslation(['funnels', 'common']);
  const menu = useDisclosure();
  const confirmation = useDisclosure();
  const { order, publishedUrl } = step;
  const path = { page_id: step.id };
  const duplication = useMutation({
    ...duplicatePageMutation(),
    onSuccess: () => showToast({ message: t('steps.duplicated') }),
  });
  const deletion = useMutation({
    ...deletePageMutation(),
    onSuccess: () => {
      confirmation.onClose();
      showToast({ message: t('steps.deleted') });
    },
  });

  const actions: (SheetAction | false)[] = [
    {
      label: t('common:actions.edit'),
      icon: 'create-outline',
      tone: 'blue',
      onPress: () => router.push(`/page/${step.id}`),
    },
    {
      label: t('steps.duplicate'),
      icon: 'copy-outline',
      tone: 'violet',
      onPress: () => duplication.mutate({ path, body: { id: createId() } }),
    },
    publishedUrl !== null && {
      label: t('common:link.copy'),
      icon: 'link-outline',
      tone: 'green',
      onPress: () => void copyText(publishedUrl),
    },
    order > 0 && {
      label: t('moveUp'),
      icon: 'arrow-up',
      tone: 'slate',
      onPress: () => onMove(order - 1),
    },
    order < stepCount - 1 && {
      label: t('moveDown'),
      icon: 'arrow-down',
      tone: 'slate',
      onPress: () => onMove(order + 1),
    },
    stepCount > 1 && {
      label: t('common:actions.delete'),
      icon: 'trash-outline',
      tone: 'red',
      onPress: confirmation.onOpen,
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('steps.actions', { position: order + 1 })}
        onPress={menu.onOpen}
      />
      <ActionSheet
        {...menu}
        title={step.title || t('untitledPage')}
        actions={actions.filter((action) => action !== false)}
      />
      <ConfirmSheet
        {...confirmation}
        icon="trash-outline"
        title={t('steps.deleteTitle')}
        message={t('steps.deleteMessage')}
        confirmLabel={t('steps.delete')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({ path })}
      />
    </>
  );
}
