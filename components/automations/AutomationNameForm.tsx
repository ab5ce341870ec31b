import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';

import type { AutomationProps } from './RouteAutomation';
import { useAutomationUpdate } from './useAutomationUpdate';

export const MAX_NAME_LENGTH = 200;

export function AutomationNameForm({
  automation,
  onSaved,
}: AutomationProps & { onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['automations', 'common']);
  const update = useAutomationUpdate(automation.id);
  const form = useForm({
    initialValues: { name: automation.name },
    validationSchema: object({ name: string().trim().required(t('menu.nameRequired')) }),
    onSubmit: (values) => update.mutateAsync(values, { onSuccess: onSaved }),
  });
  return (
    <>
      <TextField
        {...form.bindField('name')}
        label={t('menu.name')}
        hint={t('menu.nameHint')}
        autoFocus
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('common:actions.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
