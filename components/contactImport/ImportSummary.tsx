import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconHeading, type IconHeadingProps } from '@/components/common/IconHeading';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { ContactImportResponse } from '@/services/api/generated';

import { CountTiles } from './CountTiles';

function describeStatus(
  contactImport: ContactImportResponse,
  t: TFunction<'imports', 'result'>,
): IconHeadingProps {
  const { importedCount: imported, mergedCount: merged, rejectedCount: rejected } = contactImport;
  switch (contactImport.status) {
    case 'completed': {
      const message = t('counts', { imported, merged, rejected });
      return imported + merged > 0
        ? { icon: 'checkmark-circle', tone: 'green', title: t('completed'), message }
        : { icon: 'alert-circle', tone: 'amber', title: t('nothingImported'), message };
    }
    case 'failed':
      return { icon: 'alert-circle', tone: 'red', title: t('failed'), message: t('failedMessage') };
    case 'undoing':
      return {
        icon: 'hourglass-outline',
        tone: 'blue',
        title: t('undoing'),
        message: t('canLeave'),
      };
    case 'undone':
      return {
        icon: 'arrow-undo',
        tone: 'slate',
        title: t('undone', { count: contactImport.removedCount }),
        message: t('undoneMessage'),
      };
    default:
      return {
        icon: 'people',
        tone: 'blue',
        title: t('progress', {
          processed: contactImport.processedRowCount,
          total: contactImport.rowCount,
        }),
        message: t('canLeave'),
      };
  }
}

export function ImportSummary({
  contactImport,
}: {
  contactImport: ContactImportResponse;
}): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'result' });
  const { status, processedRowCount, rowCount } = contactImport;
  return (
    <>
      <Card className="gap-4 px-4 py-5">
        <View aria-live="polite">
          <IconHeading {...describeStatus(contactImport, t)} />
        </View>
        {status === 'running' && (
          <ProgressBar label={t('progressLabel')} fraction={processedRowCount / rowCount} />
        )}
      </Card>
      {status !== 'undoing' && status !== 'undone' && (
        <CountTiles
          tiles={[
            { label: t('imported'), count: contactImport.importedCount },
            { label: t('merged'), count: contactImport.mergedCount },
            { label: t('rejected'), count: contactImport.rejectedCount },
          ]}
        />
      )}
    </>
  );
}
