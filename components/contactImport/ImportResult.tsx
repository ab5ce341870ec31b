import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { isImportInProgress, useImportCacheWriter } from '@/hooks/useContactImport';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ContactImportResponse } from '@/services/api/generated';
import { undoContactImportMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import { ImportHeader } from './ImportHeader';
import { ImportSummary } from './ImportSummary';
import { IssueList } from './IssueList';

export function ImportResult({
  contactImport,
}: {
  contactImport: ContactImportResponse;
}): ReactNode {
  const { t } = useTranslation('imports');
  const { id, status, fileName, importedCount, mergedCount, rejectedCount, warningCount } =
    contactImport;
  const isFinished = status === 'completed' || status === 'failed';
  const summary = <ImportSummary contactImport={contactImport} />;
  return (
    <Screen>
      <ImportHeader title={t(`titles.${status}`)} stepNumber={3} detail={fileName} />
      {isFinished && rejectedCount + warningCount > 0 ? (
        <IssueList contactImport={contactImport} header={summary} />
      ) : (
        <ScreenScroll>{summary}</ScreenScroll>
      )}
      {!isImportInProgress(contactImport) && (
        <ScreenFooter>
          {isFinished && importedCount + mergedCount > 0 && <UndoImportButton importId={id} />}
          <Button label={t('result.seeContacts')} onPress={() => router.dismissTo('/contacts')} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function UndoImportButton({ importId }: { importId: string }): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'undo' });
  const confirmation = useDisclosure();
  const undoImport = useMutation({
    ...undoContactImportMutation(),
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
      />
    </>
  );
}
