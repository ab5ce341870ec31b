import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { FormScreen } from '@/components/form/FormScreen';
import { useContact } from '@/hooks/useContact';
import { useContactEdits } from '@/hooks/useContactEdits';
import type { ContactResponse } from '@/services/api/generated';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

import { ContactFields } from './ContactFields';
import { useContactForm } from './useContactForm';

export function EditContactScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useContact(id)} title={t('form.editTitle')} subject={t('detail.subject')}>
      {(contact) => <EditContactForm contact={contact} />}
    </QueryScreen>
  );
}

function EditContactForm({ contact }: { contact: ContactResponse }): ReactNode {
  const { t } = useTranslation('contacts');
  const { updateContact, changeTags } = useContactEdits();
  const form = useContactForm({
    contact,
    onSave: async (changes, { add, remove }) => {
      if (Object.keys(changes).length > 0) await updateContact(contact, changes);
      if (add.length + remove.length > 0) await changeTags(contact, { add, remove });
      showToast({ message: t('form.saved') });
      closeScreen();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('form.editTitle')}
      subtitle={contact.displayName}
      submitLabel={t('form.save')}
    >
      <ContactFields form={form} contactId={contact.id} />
    </FormScreen>
  );
}
