import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/form/FormScroll';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { connectPaymentAccountMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

import { AccountCard } from './AccountCard';
import { PaymentFeatures } from './PaymentFeatures';

export function ConnectAccountForm(): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'account' });
  const connect = useMutation(connectPaymentAccountMutation());
  const form = useForm({
    initialValues: { accountId: '' },
    validationSchema: object({ accountId: string().trim().required(t('profileIdRequired')) }),
    onSubmit: async (body) => {
      await connect.mutateAsync({ body });
      showToast({ message: t('connectedToast') });
      closeScreen();
    },
  });
  return (
    <FormScroll
      footer={
        <Button label={t('connect')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <AccountCard isConnected={false}>
        <View className="p-3.5">
          <TextField
            {...form.bindField('accountId')}
            label={t('profileId')}
            hint={t('profileIdHint')}
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={form.submitForm}
          />
        </View>
      </AccountCard>
      <PaymentFeatures />
    </FormScroll>
  );
}
