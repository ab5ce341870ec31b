import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { setAppointmentNoteMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

import { AppointmentLoader, type AppointmentProps } from './AppointmentLoader';

export function AppointmentNoteScreen(): ReactNode {
  return (
    <AppointmentLoader>{(appointment) => <NoteForm appointment={appointment} />}</AppointmentLoader>
  );
}

function NoteForm({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation(['appointments', 'common']);
  const saveNote = useMutation(setAppointmentNoteMutation());
  const form = useForm({
    initialValues: { note: appointment.note },
    onSubmit: async (body) => {
      await saveNote.mutateAsync({ path: { appointment_id: appointment.id }, body });
      showToast({ message: t('note.saved') });
      closeScreen();
    },
  });
  return (
    <FormScreen
      form={form}
      title={appointment.name}
      subtitle={appointment.contact.displayName}
      submitLabel={t('common:actions.save')}
    >
      <FormSection title={t('note.title')}>
        <TextField
          {...form.bindField('note')}
          label={t('note.title')}
          isLabelHidden
          hint={t('note.hint')}
          placeholder={t('note.placeholder')}
          multiline
          numberOfLines={10}
          autoFocus
        />
      </FormSection>
    </FormScreen>
  );
}
