import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { FormScroll } from '@/components/form/FormScroll';
import { EMAIL_INPUT, TextField } from '@/components/form/TextField';
import { PasskeySignInButton } from '@/components/passkeys/PasskeySignInButton';
import { useSession } from '@/context/SessionContext';
import { useForm } from '@/hooks/useForm';
import { startSignInMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import { StepCard } from './StepCard';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { hasExpired } = useSession();
  const startSignIn = useMutation(startSignInMutation());
  const invalidEmail = t('common:errors.invalid_email');
  const form = useForm({
    initialValues: { email: initialEmail },
    validationSchema: object({ email: string().trim().required(invalidEmail).email(invalidEmail) }),
    onSubmit: async ({ email }) => {
      await startSignIn.mutateAsync({ body: { email } });
      onCodeSent(email.trim());
    },
  });

  return (
    <FormScroll
      footer={
        <Button
          label={t('email.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
          className="flex-1"
        />
      }
    >
      <StepCard title={t('email.title')} message={t('email.message')}>
        {hasExpired && <Notice tone="amber" icon="time-outline" message={t('sessionExpired')} />}
        <TextField
          {...form.bindField('email')}
          {...EMAIL_INPUT}
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          autoComplete="email"
          onSubmitEditing={form.submitForm}
        />
      </StepCard>
      <PasskeySignInButton />
    </FormScroll>
  );
}
