import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useImportCacheWriter } from '@/hooks/useContactImport';
import { useDisclosure } from '@/hooks/useDisclosure';
import { BULK_REQUEST_OPTIONS } from '@/services/api/createRetryingInstance';
import { undoContactImportMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import { ExplanationRows } from './ExplanationRows';

const EFFECTS = [
  { textKey: 'undo.contacts', icon: 'people', tone: 'red' },
  { textKey: 'undo.tags', icon: 'pricetag', tone: 'amber' },
  { textKey: 'undo.kept', icon: 'shield-checkmark', tone: 'green' },
] as const;

export function UndoImportButton({ importId }: { importId: string }): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'undo' });
  const confirmation = useDisclosure();
  const undoImport = useMutation({
    ...undoContactImportMutation(BULK_REQUEST_OPTIONS),
    onSuccess: useImportCacheWriter(),
    onSettled: confirmation.onClose,
  });
  return (
    <>
      <Button label={t('action')} variant="secondary" onPress={confirmation.onOpen} />
      <ConfirmSheet
        {...confirmation}
        icon="arrow-undo-outline"
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        isLoading={undoImport.isPending}
        onConfirm={() => undoImport.mutate({ path: { import_id: importId } })}
      >
        <ExplanationRows items={EFFECTS} />
      </ConfirmSheet>
    </>
  );
}
