import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Chip, ChipGroup, ToggleChip } from '@/components/common/Chip';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Field } from '@/components/form/Field';
import type { FieldBinding } from '@/hooks/useForm';
import type { CustomFieldResponse, ImportColumnMapping } from '@/services/api/generated';

import { CONSENT_TARGETS, CONTACT_TARGETS, isColumnMapped } from './importColumns';

interface DestinationChoicesProps extends FieldBinding<ImportColumnMapping> {
  customFields: CustomFieldResponse[];
  onAddCustomField: () => void;
}

export function DestinationChoices({
  value,
  onChange,
  customFields,
  onAddCustomField,
}: DestinationChoicesProps): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <>
      <Field label={t('columns.contactFields')}>
        <ChipGroup>
          <ToggleChip
            label={t('columns.leaveOut')}
            icon="remove-circle-outline"
            isSelected={!isColumnMapped(value)}
            onPress={() => onChange({ target: null })}
          />
          {CONTACT_TARGETS.map((target) => (
            <ToggleChip
              key={target}
              label={t(`targets.${target}`)}
              isSelected={target === value.target}
              onPress={() => onChange({ target })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('columns.customFields')}>
        <ChipGroup>
          {customFields.map(({ id, name }) => (
            <ToggleChip
              key={id}
              label={name}
              isSelected={id === value.customFieldId}
              onPress={() => onChange({ customFieldId: id })}
            />
          ))}
          <Chip
            label={t('columns.addCustomField')}
            icon="add"
            variant="dashed"
            onPress={onAddCustomField}
          />
        </ChipGroup>
      </Field>
      <Field label={t('columns.consent')}>
        <RowGroup>
          {CONSENT_TARGETS.map((target) => (
            <ChoiceRow
              key={target}
              title={t(`targets.${target}`)}
              subtitle={t(`targetHints.${target}`)}
              isSelected={target === value.target}
              onPress={() => onChange({ target })}
            />
          ))}
        </RowGroup>
      </Field>
    </>
  );
}
