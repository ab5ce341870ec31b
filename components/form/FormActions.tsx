import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/common/Button';

interface FormActionsProps {
  form: { isSubmitting: boolean; submitForm: () => void };
  submitLabel?: string;
  /** Omitted while the record is new. */
  onDelete?: () => void;
}

/** The Save and Delete buttons that end a form in a Sheet. */
export function FormActions({ form, submitLabel, onDelete }: FormActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {onDelete && <Button label={t('actions.delete')} variant="danger" onPress={onDelete} />}
      <Button
        label={submitLabel ?? t('actions.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </ButtonRow>
  );
}
