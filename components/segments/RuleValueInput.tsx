import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { DateTimePrompt } from '@/components/form/DateTimePrompt';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { TagPickerSheet } from '@/components/tags/TagPickerSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import type { SegmentRule } from '@/services/api/generated';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import type { RuleFieldDefinition } from './ruleFields';
import { RuleOptionsSheet } from './RuleOptionsSheet';
import { getInputType, listRuleValues } from './rules';
import { formatRuleValues } from './ruleSummary';

const INPUT_MODES = { text: 'text', number: 'decimal', dayCount: 'numeric' } as const;

export interface RuleValueInputProps extends FieldBinding<SegmentRule> {
  definition: RuleFieldDefinition;
}

export function RuleValueInput(props: RuleValueInputProps): ReactNode {
  const inputType = getInputType(props.definition, props.value.op);
  switch (inputType) {
    case 'text':
    case 'number':
    case 'dayCount':
      return <TypedValue {...props} inputType={inputType} />;
    case 'tags':
    case 'options':
    case 'date':
      return <PickedValues {...props} inputType={inputType} />;
    case null:
      return null;
  }
}

function TypedValue({
  inputType,
  definition,
  value: rule,
  onChange,
  ...field
}: RuleValueInputProps & { inputType: keyof typeof INPUT_MODES }): ReactNode {
  const { t } = useTranslation('segments');

  function setText(text: string): void {
    // In many regions the decimal keypad has only a comma.
    onChange({ ...rule, value: inputType === 'number' ? text.replace(',', '.') : text });
  }

  return (
    <TextField
      {...field}
      label={t('rules.value', { field: definition.label })}
      isLabelHidden
      className="mt-1"
      value={listRuleValues(rule)[0] ?? ''}
      onChange={setText}
      placeholder={t(`rules.placeholders.${inputType}`)}
      suffix={inputType === 'dayCount' ? t('rules.days') : undefined}
      inputMode={INPUT_MODES[inputType]}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SHORT_TEXT_LENGTH}
    />
  );
}

function PickedValues({
  inputType,
  definition,
  value: rule,
  onChange,
  ...field
}: RuleValueInputProps & { inputType: 'tags' | 'options' | 'date' }): ReactNode {
  const { t } = useTranslation('segments');
  const picker = useDisclosure();
  const values = listRuleValues(rule);
  const pickerProps = { ...picker, title: definition.label };
  const icon = inputType === 'date' ? 'calendar-outline' : undefined;

  function setValue(value: string | string[]): void {
    onChange({ ...rule, value });
  }

  return (
    <Field {...field} label={definition.label} isLabelHidden className="-mb-1">
      <ChipGroup>
        {formatRuleValues(rule, definition).map((label, index) => (
          <Chip
            key={values[index]}
            label={label}
            icon={icon}
            variant="tinted"
            onPress={picker.onOpen}
          />
        ))}
        {values.length === 0 && (
          <Chip
            label={t(
              `rules.placeholders.${definition.type === 'boolean' ? 'optional' : inputType}`,
            )}
            icon={icon ?? 'add'}
            variant="dashed"
            onPress={picker.onOpen}
          />
        )}
      </ChipGroup>
      {inputType === 'tags' && (
        <TagPickerSheet
          {...pickerProps}
          selectedNames={values}
          canCreate={false}
          onConfirm={setValue}
        />
      )}
      {inputType === 'options' && (
        <RuleOptionsSheet {...picker} definition={definition} values={values} onChange={setValue} />
      )}
      {inputType === 'date' && (
        <DateTimePrompt
          {...pickerProps}
          mode="date"
          value={values[0] ?? null}
          onChange={setValue}
        />
      )}
    </Field>
  );
}
