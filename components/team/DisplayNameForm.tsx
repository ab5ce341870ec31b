import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameForm } from '@/components/form/NameForm';
import { updateCurrentUserMutation } from '@/services/api/generated/@tanstack/react-query.gen';

export function DisplayNameForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['team', 'auth', 'settings']);
  const updateUser = useMutation(updateCurrentUserMutation());
  return (
    <NameForm
      label={t('settings:profile.name')}
      hint={t('settings:profile.nameHint')}
      autoCapitalize="words"
      autoComplete="name"
      requiredMessage={t('auth:workspace.yourNameRequired')}
      submitLabel={t('invitation.join')}
      onSubmit={(displayName) => updateUser.mutateAsync({ body: { displayName } }).then(onSaved)}
    />
  );
}
