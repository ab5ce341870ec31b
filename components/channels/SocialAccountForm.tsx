import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';

import { AppText } from '@/components/common/AppText';
import { TintedTile } from '@/components/common/IconTile';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { connectSocialAccountMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import { CHANNEL_STYLES } from './channelStyles';

interface SocialAccountFormProps {
  network: 'ig' | 'fb';
  onConnected: () => void;
}

export function SocialAccountForm({ network, onConnected }: SocialAccountFormProps): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'social' });
  const connect = useMutation({ ...connectSocialAccountMutation(), onSuccess: onConnected });
  const form = useForm({
    initialValues: { accessToken: '' },
    validationSchema: object({ accessToken: string().trim().required(t('tokenRequired')) }),
    onSubmit: (body) => connect.mutateAsync({ path: { network }, body }),
  });
  const steps = [t(`${network}.accountStep`), t(`${network}.tokenStep`), t('pasteStep')];

  return (
    <FormScreen form={form} title={t(`${network}.title`)} submitLabel={t('submit')}>
      <FormSection title={t('steps')}>
        {steps.map((step, index) => (
          <View key={step} className="flex-row items-center gap-3">
            <TintedTile tone={CHANNEL_STYLES[network].tone} size={28}>
              <AppText variant="label" color={CHANNEL_STYLES[network].tone}>
                {index + 1}
              </AppText>
            </TintedTile>
            <AppText color="secondary" className="flex-1">
              {step}
            </AppText>
          </View>
        ))}
      </FormSection>
      <FormSection title={t('account')}>
        <TextField
          {...form.bindField('accessToken')}
          label={t('token')}
          hint={t('tokenHint')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          onSubmitEditing={form.submitForm}
        />
      </FormSection>
    </FormScreen>
  );
}
