import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { discardContactImportMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';

export function DiscardImportButton({ importId }: { importId: string }): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'review' });
  const confirmation = useDisclosure();
  const discardImport = useMutation({
    ...discardContactImportMutation(),
    onSuccess: () => {
      confirmation.onClose();
      closeScreen();
    },
  });
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('discard')}
        variant="outlined"
        onPress={confirmation.onOpen}
      />
      <ConfirmSheet
        {...confirmation}
        icon="trash-outline"
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('discardConfirm')}
        isLoading={discardImport.isPending}
        onConfirm={() => discardImport.mutate({ path: { import_id: importId } })}
      />
    </>
  );
}
