import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { FilterBar } from '@/components/filter/FilterBar';
import { FilterSheet } from '@/components/filter/FilterSheet';
import { EMPTY_FILTER, type ListFilter } from '@/components/filter/listFilter';
import { LeadBoard } from '@/components/leadBoard/LeadBoard';
import { LeadBoardHeader } from '@/components/leadBoard/LeadBoardHeader';
import { SegmentList } from '@/components/segments/SegmentList';
import { TagList } from '@/components/tags/TagList';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ContactList } from './ContactList';
import { ContactsHeader } from './ContactsHeader';
import { SelectionHeader } from './SelectionHeader';
import { useContactSelection } from './useContactSelection';
import { useContactsView, VIEW_NAMES } from './useContactsView';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation('segments');
  const view = useContactsView();
  const selection = useContactSelection(view.criteria, view.matchCount);
  const filterSheet = useDisclosure();

  function replaceCriteria(filter: Partial<ListFilter>): void {
    view.setSearch('');
    view.setFilter({ ...EMPTY_FILTER, ...filter });
  }

  function renderHeader(): ReactNode {
    if (view.name === 'board') return <LeadBoardHeader view={view} />;
    if (view.name === 'all' && selection.isActive)
      return <SelectionHeader selection={selection} matchCount={view.matchCount} />;
    return (
      <ContactsHeader
        view={view}
        onOpenFilter={filterSheet.onOpen}
        onStartSelecting={selection.selectNone}
      />
    );
  }

  return (
    <Screen>
      {renderHeader()}
      <UnderlineTabs
        tabs={VIEW_NAMES.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view.name}
        onChange={view.setName}
      />
      {view.name === 'all' && (
        <>
          <FilterBar
            filter={view.filter}
            onChange={view.setFilter}
            onOpenSheet={filterSheet.onOpen}
          />
          <ContactList view={view} selection={selection} />
        </>
      )}
      {view.name === 'board' && <LeadBoard search={view.criteria.search} />}
      {view.name === 'segments' && (
        <SegmentList onShowContacts={({ id }) => replaceCriteria({ segmentId: id })} />
      )}
      {view.name === 'tags' && (
        <TagList onOpenTag={({ name }) => replaceCriteria({ tags: [name] })} />
      )}
      <FilterSheet
        {...filterSheet}
        filter={view.filter}
        search={view.criteria.search}
        onFilterChange={view.setFilter}
        sort={view.sort}
        onSortChange={view.setSort}
        matchCount={view.matchCount}
        onSegmentSaved={({ id }) => replaceCriteria({ segmentId: id })}
      />
    </Screen>
  );
}
