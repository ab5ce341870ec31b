import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { useContactEdits } from '@/hooks/useContactEdits';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';

import { AddressBookButton } from './AddressBookButton';
import { ContactFields } from './ContactFields';
import { useContactForm } from './useContactForm';

export function NewContactScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const [id] = useState(createId);
  const { createContact } = useContactEdits();
  const form = useContactForm({
    onSave: async (changes, { add: tags }) => {
      await createContact({ ...changes, id, tags });
      showToast({ message: t('form.created') });
      router.replace(`/contact/${id}`);
    },
  });
  return (
    <FormScreen form={form} title={t('form.newTitle')} submitLabel={t('form.create')}>
      <AddressBookButton onPick={(entry) => void form.setValues({ ...form.values, ...entry })} />
      <ContactFields form={form} contactId={id} />
    </FormScreen>
  );
}
