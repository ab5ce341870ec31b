import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { RuleEditor } from '@/components/segments/RuleEditor';
import type { FieldBinding } from '@/hooks/useForm';
import type { RuleSet } from '@/services/api/generated';

export function ConditionField(binding: FieldBinding<RuleSet>): ReactNode {
  const { t } = useTranslation('automations');
  // RuleEditor shows an error only on a rule.
  const error = binding.value.rules.length === 0 ? binding.error : undefined;
  return (
    <Field label={t('fields.condition')} isLabelHidden error={error}>
      <RuleEditor {...binding} />
    </Field>
  );
}
