import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { isImportInProgress } from '@/hooks/useContactImport';
import type { ContactImportResponse } from '@/services/api/generated';

import { ImportHeader } from './ImportHeader';
import { ImportSummary } from './ImportSummary';
import { IssueList } from './IssueList';
import { UndoImportButton } from './UndoImportButton';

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
