import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { QueryScreen } from '@/components/common/QueryContent';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import type { UserResponse } from '@/services/api/generated';
import {
  getCurrentUserOptions,
  updateCurrentUserMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const query = useQuery(getCurrentUserOptions());
  return (
    <QueryScreen query={query} title={t('profile.title')} subject={t('profile.subject')}>
      {(user) => <ProfileForm user={user} />}
    </QueryScreen>
  );
}

function ProfileForm({ user }: { user: UserResponse }): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'auth']);
  const updateUser = useMutation(updateCurrentUserMutation());
  const form = useForm({
    initialValues: { displayName: user.displayName },
    validationSchema: object({
      displayName: string().trim().required(t('auth:workspace.yourNameRequired')),
    }),
    onSubmit: async (body) => {
      await updateUser.mutateAsync({ body });
      showToast({ message: t('saved') });
      closeScreen();
    },
  });
  return (
    <FormScreen form={form} title={t('profile.title')} submitLabel={t('common:actions.save')}>
      <Card className="mt-1 gap-4 p-3.5">
        <View className="items-center gap-2 pt-2">
          <Avatar name={user.displayName} size={72} />
          <AppText color="secondary">{user.email}</AppText>
        </View>
        <TextField
          {...form.bindField('displayName')}
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </FormScreen>
  );
}
