import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/form/SelectField';
import { useCustomFields } from '@/hooks/useCustomFields';
import type { CustomFieldType, FormField, FormFieldType } from '@/services/api/generated';

import { FIELD_TYPES } from './formFields';

interface ContactMappingFieldProps {
  field: FormField;
  otherFields: FormField[];
  onChange: (changes: Partial<FormField>) => void;
}

function canFillCustomField(fieldType: FormFieldType, customType: CustomFieldType): boolean {
  if (customType === 'text') return true;
  return fieldType === (customType === 'choice' ? 'choice' : 'text');
}

export function ContactMappingField({
  field,
  otherFields,
  onChange,
}: ContactMappingFieldProps): ReactNode {
  const { t } = useTranslation('forms');
  const customFields = (useCustomFields() ?? []).filter(({ type }) =>
    canFillCustomField(field.type, type),
  );
  const contactFields = FIELD_TYPES[field.type].contactFields.filter(
    (name) => !otherFields.some((other) => other.contactField === name),
  );

  function selectTarget(target: string | null): void {
    const customField = customFields.find(({ id }) => id === target);
    // An answer is saved to a choice field only if it is one of that field's options.
    const adoptsOptions = customField?.type === 'choice' && !field.options?.some(Boolean);
    onChange({
      contactField: contactFields.find((name) => name === target) ?? null,
      customFieldId: customField?.id ?? null,
      options: adoptsOptions ? customField.options : field.options,
    });
  }

  if (contactFields.length + customFields.length === 0) return null;
  const mappedType = customFields.find(({ id }) => id === field.customFieldId)?.type ?? 'text';
  return (
    <SelectField<string | null>
      label={t('question.mapping')}
      hint={t(`question.mappingHints.${mappedType}`)}
      value={field.contactField ?? field.customFieldId ?? null}
      onChange={selectTarget}
      options={[
        { value: null, label: t('question.noMapping') },
        ...contactFields.map((name) => ({ value: name, label: t(`contactFields.${name}`) })),
        ...customFields.map(({ id, name }) => ({ value: id, label: name })),
      ]}
    />
  );
}
