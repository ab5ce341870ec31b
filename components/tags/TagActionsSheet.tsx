import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { BULK_REQUEST_OPTIONS } from '@/services/api/createRetryingInstance';
import type { TagResponse } from '@/services/api/generated';
import { deleteTagMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { TagNameSheet } from './TagNameSheet';

interface TagActionsSheetProps extends SheetControl {
  tag: TagResponse;
  onOpenTag: (tag: TagResponse) => void;
}

export function TagActionsSheet({
  isOpen,
  onClose,
  tag,
  onOpenTag,
}: TagActionsSheetProps): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const renameSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const deletion = useMutation({
    ...deleteTagMutation(BULK_REQUEST_OPTIONS),
    onSuccess: () => {
      deleteSheet.onClose();
      showToast({ message: t('tags.deleted') });
    },
  });
  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={tag.name}
        actions={[
          {
            label: t('tags.viewContacts'),
            icon: 'people-outline',
            tone: 'blue',
            onPress: () => onOpenTag(tag),
          },
          {
            label: t('tags.rename'),
            icon: 'create-outline',
            tone: 'violet',
            onPress: renameSheet.onOpen,
          },
          {
            label: t('common:actions.delete'),
            icon: 'trash-outline',
            tone: 'red',
            onPress: deleteSheet.onOpen,
          },
        ]}
      />
      <TagNameSheet {...renameSheet} tag={tag} />
      <ConfirmSheet
        {...deleteSheet}
        icon="trash-outline"
        title={t('tags.deleteTitle', { name: tag.name })}
        message={t('tags.deleteMessage', { count: tag.contactCount })}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({ path: { tag_id: tag.id } })}
      />
    </>
  );
}
