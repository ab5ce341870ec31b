import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import type { SheetControl } from '@/components/common/Sheet';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { useDeletionPreview } from '@/hooks/useContactPreviews';
import { useRestoreContacts } from '@/hooks/useRestoreContacts';
import { BULK_REQUEST_OPTIONS } from '@/services/api/createRetryingInstance';
import type { ContactSelection } from '@/services/api/generated';
import { deleteContactsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { DeletionEffects } from './DeletionEffects';

interface DeleteContactsSheetProps extends SheetControl {
  selection: ContactSelection;
  onDeleted: () => void;
}

/** Deletes only after it has shown a current preview of the effects. */
export function DeleteContactsSheet({
  isOpen,
  onClose,
  selection,
  onDeleted,
}: DeleteContactsSheetProps): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const [refund, setRefund] = useState(false);
  const { restoreContacts } = useRestoreContacts();
  const preview = useDeletionPreview(selection, isOpen);
  const deletion = useMutation({
    ...deleteContactsMutation(BULK_REQUEST_OPTIONS),
    onSuccess: ({ count, deletedAt }) => {
      closeSheet();
      onDeleted();
      showToast({
        message: t('deletion.done', { count }),
        action: { label: t('common:actions.undo'), onPress: () => restoreContacts(deletedAt) },
      });
    },
  });
  const contactCount = preview.data?.contactCount ?? selection.ids?.length;

  function closeSheet(): void {
    setRefund(false);
    onClose();
  }

  function confirmDeletion(): void {
    if (preview.isError) void preview.refetch();
    else deletion.mutate({ body: { selection, refund } });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      icon="trash-outline"
      title={
        contactCount === undefined
          ? t('deletion.titleUnknown')
          : t('deletion.title', { count: contactCount })
      }
      message={t('deletion.message')}
      confirmLabel={t(preview.isError ? 'common:actions.retry' : 'common:actions.delete')}
      isLoading={preview.isFetching || deletion.isPending}
      onConfirm={confirmDeletion}
    >
      {preview.isPending && (
        <Skeleton>
          <SkeletonRows rowCount={2} />
        </Skeleton>
      )}
      <ErrorNotice error={preview.error} />
      {preview.isSuccess && (
        <DeletionEffects preview={preview.data} refund={refund} onChangeRefund={setRefund} />
      )}
    </ConfirmSheet>
  );
}
