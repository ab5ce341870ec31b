import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { NoteResponse, TimelineEvent } from '@/services/api/generated';
import { formatAge } from '@/utils/dates';

import { AnswersCard } from './AnswersCard';
import { NoteCard } from './NoteCard';
import { summarizeEvent } from './summarizeEvent';
import { TimelineRow } from './TimelineRow';

interface TimelineEventRowProps {
  event: TimelineEvent;
  contactId: string;
  now: Date;
  isLast: boolean;
  onEditNote: (note: NoteResponse) => void;
}

export function TimelineEventRow({
  event,
  contactId,
  now,
  isLast,
  onEditNote,
}: TimelineEventRowProps): ReactNode {
  const { t } = useTranslation('contacts');
  const workspace = useWorkspace();
  const summary = summarizeEvent(event, contactId, workspace);
  const { href } = summary;
  const { note, answers } = event;
  return (
    <TimelineRow
      summary={summary}
      age={formatAge(event.occurredAt, workspace.timeZone, now)}
      isLast={isLast}
      onPress={href ? () => router.push(href) : undefined}
    >
      {note && (
        <NoteCard
          body={note.body}
          caption={note.editedAt ? t('timeline.edited') : undefined}
          onEdit={() => onEditNote(note)}
        />
      )}
      {/* The key resets the expanded state when the list recycles this row. */}
      {answers && answers.length > 0 && <AnswersCard key={event.id} answers={answers} />}
    </TimelineRow>
  );
}
