import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { DateTimeField } from '@/components/form/DateTimeField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import type { FieldBinding } from '@/hooks/useForm';
import type { CustomFieldResponse } from '@/services/api/generated';

const MAX_TEXT_LENGTH = 2000;

/** The control for one custom field. Its value is text, and "" when it is not set. */
export function CustomValueField({
  field,
  ...binding
}: FieldBinding<string> & { field: CustomFieldResponse }): ReactNode {
  const { t } = useTranslation('contacts');
  switch (field.type) {
    case 'text':
      return <TextField {...binding} label={field.name} maxLength={MAX_TEXT_LENGTH} />;
    case 'number':
      // The decimal keypad of iOS has no minus sign.
      return (
        <TextField
          {...binding}
          label={field.name}
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
        />
      );
    case 'date':
      return (
        <DateTimeField
          {...binding}
          label={field.name}
          mode="date"
          onClear={() => binding.onChange('')}
        />
      );
    case 'choice': {
      // A contact keeps a value whose option has been removed.
      const choices = [...new Set(['', ...field.options, binding.value])];
      const options = choices.map((value) => ({ value, label: value || t('detail.notSet') }));
      return <SelectField {...binding} label={field.name} options={options} />;
    }
  }
}
