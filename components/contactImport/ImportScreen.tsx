import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { useContactImport } from '@/hooks/useContactImport';

import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation('imports');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useContactImport(id)} title={t('choose.title')} subject={t('subject')}>
      {(contactImport) =>
        contactImport.status === 'draft' ? (
          <ImportReview draft={contactImport} />
        ) : (
          <ImportResult contactImport={contactImport} />
        )
      }
    </QueryScreen>
  );
}
