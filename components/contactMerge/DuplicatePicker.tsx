import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { RowGroup } from '@/components/common/Card';
import { EmptyState, NoSearchResults } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { Section } from '@/components/common/Section';
import { ContactRows } from '@/components/contacts/ContactRows';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useContactList } from '@/hooks/useContactList';
import { useDuplicateMatches } from '@/hooks/useContactPreviews';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import type { ContactResponse, ContactSummary } from '@/services/api/generated';
import { formatContactSubtitle } from '@/utils/contactAddresses';

interface DuplicatePickerProps {
  contact: ContactResponse;
  onPick: (duplicate: ContactSummary) => void;
}

export function DuplicatePicker({ contact, onPick }: DuplicatePickerProps): ReactNode {
  const { t } = useTranslation('contacts');
  const { country } = useWorkspace();
  const { id: excludedId, firstName, lastName, phone } = contact;
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const matches = useDuplicateMatches({ firstName, lastName, phone, excludedId });
  const query = useContactList({ search });

  const empty = search ? (
    <NoSearchResults search={search} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon="git-merge-outline"
      tone="violet"
      title={t('merge.emptyTitle')}
      message={t('merge.emptyMessage')}
    />
  );
  return (
    <Screen>
      <StackHeader
        title={t('merge.title')}
        subtitle={t('merge.pickSubtitle', { name: contact.displayName })}
      >
        <SearchBar value={searchText} onChange={setSearchText} placeholder={t('merge.search')} />
      </StackHeader>
      <ScreenScroll>
        {search === '' && matches.length > 0 && (
          <Section title={t('merge.suggested')}>
            <RowGroup>
              {matches.map(({ contact: candidate, matchedField }) => (
                <Row
                  key={candidate.id}
                  title={candidate.displayName}
                  subtitle={formatContactSubtitle(candidate, country)}
                  leading={<Avatar name={candidate.displayName} />}
                  badge={<Badge label={t(`merge.matches.${matchedField}`)} tone="amber" />}
                  onPress={() => onPick(candidate)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <Section title={t('merge.everyone')}>
          <ContactRows query={query} empty={empty} excludedId={excludedId} onSelect={onPick} />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
