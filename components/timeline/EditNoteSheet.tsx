import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { NoteResponse } from '@/services/api/generated';
import {
  deleteNoteMutation,
  updateNoteMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { NoteSheet } from './NoteSheet';

export function EditNoteSheet({
  note,
  ...control
}: SheetControl & { note: NoteResponse }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const path = { note_id: note.id };
  const confirmation = useDisclosure();
  const update = useMutation(updateNoteMutation());
  const deletion = useMutation({
    ...deleteNoteMutation(),
    onSuccess: () => {
      confirmation.onClose();
      showToast({ message: t('notes.deleted') });
    },
  });
  return (
    <>
      <NoteSheet
        {...control}
        title={t('notes.edit')}
        savedBody={note.body}
        onSave={(body) => update.mutateAsync({ path, body: { body } })}
        onDelete={() => {
          control.onClose();
          confirmation.onOpen();
        }}
      />
      <ConfirmSheet
        {...confirmation}
        icon="trash-outline"
        title={t('notes.deleteTitle')}
        message={t('notes.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({ path })}
      />
    </>
  );
}
