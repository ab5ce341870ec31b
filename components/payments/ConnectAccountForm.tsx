import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { connectPaymentAccountMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

export function ConnectAccountForm(): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'account' });
  const connect = useMutation(connectPaymentAccountMutation());
  const form = useForm({
    initialValues: { accountId: '' },
    validationSchema: object({ accountId: string().trim().required(t('profileIdRequired')) }),
    onSubmit: async (body) => {
      await connect.mutateAsync({ body });
      showToast({ message: t('connectedToast') });
    },
  });
  return (
    <View className="gap-3.5 p-3.5">
      <TextField
        {...form.bindField('accountId')}
        label={t('profileId')}
        hint={t('profileIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('connect')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </View>
  );
}
