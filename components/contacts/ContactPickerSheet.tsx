import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoSearchResults } from '@/components/common/EmptyState';
import { SearchBar } from '@/components/common/SearchBar';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { useContactList } from '@/hooks/useContactList';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import type { ContactResponse } from '@/services/api/generated';

import { ContactRows } from './ContactRows';

interface ContactPickerSheetProps extends SheetControl {
  title: string;
  /** Called after `onClose`. */
  onSelect: (contact: ContactResponse) => void;
}

export function ContactPickerSheet(props: ContactPickerSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title} isTall>
      <ContactSearch {...props} />
    </Sheet>
  );
}

function ContactSearch({ onClose, onSelect }: ContactPickerSheetProps): ReactNode {
  const { t } = useTranslation('segments');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useContactList({ search });

  function selectContact(contact: ContactResponse): void {
    onClose();
    onSelect(contact);
  }

  function openContactForm(): void {
    onClose();
    router.push('/contact/new');
  }

  const empty = search ? (
    <NoSearchResults search={search} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('list.emptyTitle')}
      message={t('list.pickerEmptyMessage')}
      action={{ label: t('header.add'), icon: 'add', onPress: openContactForm }}
    />
  );
  return (
    <>
      <SearchBar value={searchText} onChange={setSearchText} placeholder={t('list.search')} />
      <ContactRows query={query} empty={empty} onSelect={selectContact} />
    </>
  );
}
