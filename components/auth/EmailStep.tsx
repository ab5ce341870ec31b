import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { FormScroll } from '@/components/form/FormScroll';
import { EMAIL_INPUT, TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { buildEmailSchema } from '@/utils/validation';

import { StepCard } from './StepCard';

export interface EmailStepProps extends PropsWithChildren {
  title: string;
  message: string;
  placeholder: string;
  /** Says that the previous session has ended. */
  expiryMessage: string | undefined;
  sendCode: (email: string) => Promise<unknown>;
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  title,
  message,
  placeholder,
  expiryMessage,
  sendCode,
  initialEmail,
  onCodeSent,
  children,
}: EmailStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const sending = useMutation({ mutationFn: sendCode });
  const form = useForm({
    initialValues: { email: initialEmail },
    validationSchema: object({ email: buildEmailSchema() }),
    onSubmit: async ({ email }) => {
      await sending.mutateAsync(email);
      onCodeSent(email.trim());
    },
  });

  return (
    <FormScroll
      footer={
        <Button label={t('email.submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <StepCard title={title} message={message}>
        {expiryMessage !== undefined && (
          <Notice tone="amber" icon="time-outline" message={expiryMessage} />
        )}
        <TextField
          {...form.bindField('email')}
          {...EMAIL_INPUT}
          label={t('email.label')}
          placeholder={placeholder}
          autoComplete="email"
          onSubmitEditing={form.submitForm}
        />
      </StepCard>
      {children}
    </FormScroll>
  );
}
