import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/ActionSheet';
import { EmptyState, NoSearchResults } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { ScreenScroll } from '@/components/common/Screen';
import { useContactActions } from '@/components/contactDetail/useContactActions';
import { EMPTY_FILTER, isFilterEmpty } from '@/components/filter/listFilter';
import { useContactList } from '@/hooks/useContactList';
import { getErrorCode } from '@/services/api/errors';
import type { ContactResponse } from '@/services/api/generated';
import { playSelectionHaptic } from '@/services/haptics';

import { ContactCard } from './ContactCard';
import { NoContactsState } from './NoContactsState';
import { SwipeActions } from './SwipeActions';
import type { SelectionControl } from './useContactSelection';
import type { ContactsView } from './useContactsView';

export function ContactList({
  view,
  selection,
}: {
  view: ContactsView;
  selection: SelectionControl;
}): ReactNode {
  const { t } = useTranslation('segments');
  const listQuery = { ...view.criteria, sort: view.sort };
  const query = useContactList(listQuery);
  const { callContact, textContact, emailContact, sheets } = useContactActions();

  function listSwipeActions(contact: ContactResponse): SheetAction[] {
    return [
      { label: t('list.call'), icon: 'call', tone: 'green', onPress: () => callContact(contact) },
      {
        label: t('list.text'),
        icon: 'chatbubble',
        tone: 'amber',
        onPress: () => textContact(contact),
      },
      { label: t('list.email'), icon: 'mail', tone: 'sky', onPress: () => emailContact(contact) },
    ];
  }

  function toggleContact({ id }: ContactResponse): void {
    playSelectionHaptic();
    selection.toggleContact(id);
  }

  const isSegmentDeleted = getErrorCode(query.error) === 'not_found';
  if (isSegmentDeleted)
    return (
      <ScreenScroll>
        <NoMatchesState title={t('list.segmentDeletedTitle')} view={view} />
      </ScreenScroll>
    );
  return (
    <>
      <PagedList
        // Different results start at the top.
        key={JSON.stringify(listQuery)}
        query={query}
        subject={t('list.subject')}
        empty={<EmptyListState view={view} />}
        renderItem={(contact) => (
          <SwipeActions
            itemId={contact.id}
            actions={listSwipeActions(contact)}
            isEnabled={!selection.isActive}
          >
            <ContactCard
              contact={contact}
              isSelected={selection.isActive ? selection.isSelected(contact.id) : undefined}
              onPress={() =>
                selection.isActive ? toggleContact(contact) : router.push(`/contact/${contact.id}`)
              }
              onLongPress={() => toggleContact(contact)}
            />
          </SwipeActions>
        )}
      />
      {sheets}
    </>
  );
}

function EmptyListState({ view }: { view: ContactsView }): ReactNode {
  const { t } = useTranslation('segments');
  if (view.criteria.search)
    return <NoSearchResults search={view.criteria.search} onClear={() => view.setSearch('')} />;
  if (isFilterEmpty(view.filter)) return <NoContactsState />;
  return <NoMatchesState title={t('list.noMatchesTitle')} view={view} />;
}

function NoMatchesState({ title, view }: { title: string; view: ContactsView }): ReactNode {
  const { t } = useTranslation('segments');
  return (
    <EmptyState
      icon="options-outline"
      tone="slate"
      title={title}
      message={t('list.noMatchesMessage')}
      action={{
        label: t('list.clearFilters'),
        variant: 'tinted',
        onPress: () => view.setFilter(EMPTY_FILTER),
      }}
    />
  );
}
