import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Row } from '@/components/common/Row';
import { SheetRows } from '@/components/common/SheetRows';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ContactResponse } from '@/services/api/generated';
import type { PagedQuery } from '@/services/api/queryState';
import { formatContactSubtitle } from '@/utils/contactAddresses';

interface ContactRowsProps {
  query: PagedQuery<ContactResponse>;
  empty: ReactNode;
  excludedId?: string;
  onSelect: (contact: ContactResponse) => void;
}

/** A paged list of contacts for a Sheet, which does the scrolling. */
export function ContactRows({ query, empty, excludedId, onSelect }: ContactRowsProps): ReactNode {
  const { t } = useTranslation('segments');
  const { country } = useWorkspace();
  return (
    <SheetRows
      query={query}
      subject={t('list.subject')}
      empty={empty}
      isItemListed={({ id }) => id !== excludedId}
      renderRow={(contact) => (
        <Row
          key={contact.id}
          title={contact.displayName}
          subtitle={formatContactSubtitle(contact, country)}
          leading={<Avatar name={contact.displayName} />}
          onPress={() => onSelect(contact)}
        />
      )}
    />
  );
}
