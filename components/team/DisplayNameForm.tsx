import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { updateCurrentUserMutation } from '@/services/api/generated/@tanstack/react-query.gen';

export function DisplayNameForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['team', 'auth', 'settings']);
  const updateUser = useMutation(updateCurrentUserMutation());
  const form = useForm({
    initialValues: { displayName: '' },
    validationSchema: object({
      displayName: string().trim().required(t('auth:workspace.yourNameRequired')),
    }),
    onSubmit: (body) => updateUser.mutateAsync({ body }).then(onSaved),
  });
  return (
    <>
      <TextField
        {...form.bindField('displayName')}
        label={t('settings:profile.name')}
        hint={t('settings:profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('invitation.join')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
