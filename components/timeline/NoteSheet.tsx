import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { FormActions } from '@/components/form/FormActions';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { showToast } from '@/services/toast';

const MAX_NOTE_LENGTH = 20_000;

interface NoteSheetProps extends SheetControl {
  title: string;
  savedBody?: string;
  onSave: (body: string) => Promise<unknown>;
  onDelete?: () => void;
}

/** Keeps unsaved text when it is dismissed, and shows it again on reopening. */
export function NoteSheet({
  isOpen,
  onClose,
  title,
  savedBody = '',
  onSave,
  onDelete,
}: NoteSheetProps): ReactNode {
  const { t } = useTranslation('contacts');
  const [draft, setDraft] = useState<string | null>(null);

  async function saveNote(body: string): Promise<void> {
    await onSave(body);
    setDraft(null);
    onClose();
    showToast({ message: t('notes.saved') });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <NoteForm
        initialBody={draft ?? savedBody}
        onChange={setDraft}
        onSave={saveNote}
        onDelete={onDelete}
      />
    </Sheet>
  );
}

interface NoteFormProps extends Pick<NoteSheetProps, 'onSave' | 'onDelete'> {
  initialBody: string;
  onChange: (body: string) => void;
}

function NoteForm({ initialBody, onChange, onSave, onDelete }: NoteFormProps): ReactNode {
  const { t } = useTranslation('contacts');
  const form = useForm({
    initialValues: { body: initialBody },
    validationSchema: object({ body: string().trim().required(t('notes.required')) }),
    onSubmit: ({ body }) => onSave(body.trim()),
  });
  const field = form.bindField('body');
  return (
    <>
      <TextField
        {...field}
        onChange={(body) => {
          field.onChange(body);
          onChange(body);
        }}
        label={t('notes.label')}
        isLabelHidden
        placeholder={t('notes.placeholder')}
        hint={t('notes.hint')}
        multiline
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
      />
      <FormActions form={form} submitLabel={t('notes.save')} onDelete={onDelete} />
    </>
  );
}
