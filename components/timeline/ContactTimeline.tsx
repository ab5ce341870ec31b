import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { PagedList } from '@/components/common/PagedList';
import { ScreenScroll } from '@/components/common/Screen';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getErrorCode } from '@/services/api/errors';
import type { NoteResponse } from '@/services/api/generated';
import { listTimelineEventsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

import { EditNoteSheet } from './EditNoteSheet';
import { PendingNotes } from './PendingNotes';
import { TimelineEventRow } from './TimelineEventRow';
import { TIMELINE_FILTERS, TimelineFilter, type TimelineFilterName } from './TimelineFilter';
import { TimelineSkeleton } from './TimelineSkeleton';

interface ContactTimelineProps extends PropsWithChildren {
  contactId: string;
  onAddNote: () => void;
}

/** `children` scroll above the events, and stay usable when the events cannot be loaded. */
export function ContactTimeline({
  contactId,
  onAddNote,
  children,
}: ContactTimelineProps): ReactNode {
  const { t } = useTranslation('contacts');
  const now = useNow();
  const [filterName, setFilterName] = useState<TimelineFilterName>('all');
  const [editedNote, setEditedNote] = useState<NoteResponse | null>(null);
  const noteSheet = useDisclosure();
  const query = usePagedQuery(
    listTimelineEventsOptions({
      path: { contact_id: contactId },
      query: { types: TIMELINE_FILTERS[filterName].types },
    }),
  );
  const events = flattenPages(query.data);
  // The server does not know a contact whose create is still queued.
  const hasFailed = query.isError && getErrorCode(query.error) !== 'not_found';

  function editNote(note: NoteResponse): void {
    setEditedNote(note);
    noteSheet.onOpen();
  }

  const header = (
    <>
      {children}
      <TimelineFilter value={filterName} onChange={setFilterName} />
      <PendingNotes contactId={contactId} events={events} />
    </>
  );
  if (!query.data)
    return (
      <ScreenScroll>
        {header}
        {hasFailed ? (
          <ErrorState error={query.error} subject={t('timeline.subject')} onRetry={query.refetch} />
        ) : (
          <TimelineSkeleton />
        )}
      </ScreenScroll>
    );
  return (
    <>
      <PagedList
        query={query}
        subject={t('timeline.subject')}
        header={header}
        itemGap={0}
        empty={
          <EmptyState
            icon={TIMELINE_FILTERS[filterName].icon}
            tone={TIMELINE_FILTERS[filterName].tone}
            title={t('timeline.emptyTitle')}
            message={t('timeline.emptyFiltered', { filter: t(`timeline.filters.${filterName}`) })}
            action={
              filterName === 'notes' || filterName === 'all'
                ? { label: t('notes.add'), onPress: onAddNote }
                : {
                    label: t('timeline.showAll'),
                    variant: 'tinted',
                    onPress: () => setFilterName('all'),
                  }
            }
          />
        }
        renderItem={(event, index) => (
          <TimelineEventRow
            event={event}
            contactId={contactId}
            now={now}
            isLast={index === events.length - 1}
            onEditNote={editNote}
          />
        )}
      />
      {editedNote && <EditNoteSheet key={editedNote.id} {...noteSheet} note={editedNote} />}
    </>
  );
}
