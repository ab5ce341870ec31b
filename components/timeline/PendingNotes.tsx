import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePendingNotes } from '@/hooks/usePendingEdits';
import type { TimelineEvent } from '@/services/api/generated';

import { NoteCard } from './NoteCard';
import { summarizeNote } from './summarizeEvent';
import { TimelineRow } from './TimelineRow';

interface PendingNotesProps {
  contactId: string;
  events: TimelineEvent[];
}

/** The queued notes that `events` does not include yet. */
export function PendingNotes({ contactId, events }: PendingNotesProps): ReactNode {
  const { t } = useTranslation('contacts');
  return usePendingNotes(contactId)
    .filter((note) => !events.some((event) => event.subjectId === note.id))
    .map((note) => (
      <View key={note.id} className="-mb-2">
        <TimelineRow summary={summarizeNote(null)}>
          <NoteCard body={note.body} caption={t('detail.pending')} />
        </TimelineRow>
      </View>
    ));
}
