import type { ReactNode, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { FormScroll } from '@/components/form/FormScroll';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';

interface DeletionFormProps extends PropsWithChildren {
  /** The text that the user must type. The server compares it. */
  expectedText: string;
  inputMode?: 'email';
  submitLabel: string;
  onSubmit: (body: { confirmation: string }) => Promise<void>;
}

/** `children` state the consequences. */
export function DeletionForm({
  expectedText,
  inputMode,
  submitLabel,
  onSubmit,
  children,
}: DeletionFormProps): ReactNode {
  const { t } = useTranslation('account');
  const form = useForm({
    initialValues: { confirmation: '' },
    validationSchema: object({
      confirmation: string().trim().required(t('errors.confirmation_mismatch')),
    }),
    onSubmit,
  });
  return (
    <FormScroll
      footer={
        <Button
          label={submitLabel}
          icon="trash-outline"
          variant="danger"
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Notice
        tone="red"
        icon="warning-outline"
        title={t('deletion.warningTitle')}
        message={t('deletion.warning')}
      />
      {children}
      <Card className="p-3.5">
        <TextField
          {...form.bindField('confirmation')}
          label={t('deletion.confirmation', { expectedText })}
          inputMode={inputMode}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </FormScroll>
  );
}
