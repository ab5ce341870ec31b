import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import type { PagedQuery } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ContactResponse } from '@/services/api/generated';
import { flattenPages } from '@/services/api/paging';

import { formatContactAddress } from './contactAddress';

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
  const contacts = flattenPages(query.data).filter((contact) => contact.id !== excludedId);

  if (!query.data && query.error)
    return <ErrorState error={query.error} subject={t('list.subject')} onRetry={query.refetch} />;
  if (!query.data)
    return (
      <Skeleton>
        <SkeletonRows rowCount={5} />
      </Skeleton>
    );
  if (contacts.length === 0) return empty;
  return (
    <>
      <RowGroup>
        {contacts.map((contact) => (
          <Row
            key={contact.id}
            title={contact.displayName}
            subtitle={formatContactAddress(contact, country)}
            leading={<Avatar name={contact.displayName} />}
            onPress={() => onSelect(contact)}
          />
        ))}
      </RowGroup>
      {query.hasNextPage && (
        <Button
          label={t('list.showMore')}
          variant="tinted"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
