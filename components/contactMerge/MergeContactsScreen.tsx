import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { useContact } from '@/hooks/useContact';
import type { ContactSummary } from '@/services/api/generated';

import { DuplicatePicker } from './DuplicatePicker';
import { MergeReview } from './MergeReview';

export function MergeContactsScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const [duplicate, setDuplicate] = useState<ContactSummary | null>(null);
  return (
    <QueryScreen query={useContact(id)} title={t('merge.title')} subject={t('detail.subject')}>
      {(contact) =>
        duplicate ? (
          <MergeReview contact={contact} duplicate={duplicate} onBack={() => setDuplicate(null)} />
        ) : (
          <DuplicatePicker contact={contact} onPick={setDuplicate} />
        )
      }
    </QueryScreen>
  );
}
