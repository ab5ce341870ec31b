import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DebouncedSearchBar } from '@/components/common/DebouncedSearchBar';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { AddContactButton } from '@/components/contacts/AddContactButton';
import type { ContactsView } from '@/components/contacts/useContactsView';
import { useStageCounts } from '@/hooks/useStageCounts';

export function LeadBoardHeader({ view }: { view: ContactsView }): ReactNode {
  const { t } = useTranslation(['segments', 'common']);
  const [isSearching, setIsSearching] = useState(view.criteria.search !== '');
  const counts = useStageCounts(view.criteria.search);

  function toggleSearch(): void {
    view.setSearch('');
    setIsSearching(!isSearching);
  }

  return (
    <TabHeader
      title={t('common:tabs.contacts')}
      subtitle={
        counts && t('header.openLeads', { count: counts.new + counts.contacted + counts.qualified })
      }
      actions={
        <>
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'header.closeSearch' : 'header.searchBoard')}
            variant="outlined"
            onPress={toggleSearch}
          />
          <AddContactButton />
        </>
      }
    >
      {isSearching && (
        <DebouncedSearchBar
          value={view.criteria.search}
          onChange={view.setSearch}
          placeholder={t('list.search')}
          autoFocus
        />
      )}
    </TabHeader>
  );
}
