import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { ContactRows } from '@/components/contacts/ContactRows';
import type { ContactResponse } from '@/services/api/generated';
import type { PagedQuery } from '@/services/api/queryState';

export function MatchingContactsSheet({
  isOpen,
  onClose,
  query,
}: SheetControl & { query: PagedQuery<ContactResponse> }): ReactNode {
  const { t } = useTranslation('segments');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('segment.matchesTitle')} isTall>
      <ContactRows
        query={query}
        empty={
          <EmptyState
            icon="people-outline"
            tone="slate"
            title={t('segment.noMatchesTitle')}
            message={t('segment.noMatchesMessage')}
          />
        }
        onSelect={(contact) => {
          onClose();
          router.push(`/contact/${contact.id}`);
        }}
      />
    </Sheet>
  );
}
