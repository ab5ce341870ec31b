import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import type { FormField } from '@/services/api/generated';
import { moveItem } from '@/utils/moveItem';

import { ChoiceOptionsField } from './ChoiceOptionsField';
import { ContactMappingField } from './ContactMappingField';

interface QuestionSheetProps extends SheetControl {
  fields: FormField[];
  fieldKey: string | undefined;
  onChange: (fields: FormField[]) => void;
}

/** Each change applies at once, so dismissing the sheet loses nothing. */
export function QuestionSheet({
  isOpen,
  onClose,
  fields,
  fieldKey,
  onChange,
}: QuestionSheetProps): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const field = fields.find(({ key }) => key === fieldKey);

  function removeField(): void {
    onClose();
    onChange(fields.filter((other) => other !== field));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={field ? t(`types.${field.type}`) : ''}
      isTall
      footer={
        <>
          <Button label={t('common:actions.remove')} variant="danger" onPress={removeField} />
          <Button label={t('common:actions.done')} onPress={onClose} />
        </>
      }
    >
      {field && <QuestionSettings field={field} fields={fields} onChange={onChange} />}
    </Sheet>
  );
}

function QuestionSettings({
  field,
  fields,
  onChange,
}: Pick<QuestionSheetProps, 'fields' | 'onChange'> & { field: FormField }): ReactNode {
  const { t } = useTranslation('forms', { keyPrefix: 'question' });
  const index = fields.indexOf(field);

  function updateField(changes: Partial<FormField>): void {
    onChange(fields.map((other) => (other === field ? { ...field, ...changes } : other)));
  }

  return (
    <>
      <TextField
        label={t('label')}
        placeholder={t(`placeholders.${field.type}`)}
        value={field.label}
        onChange={(label) => updateField({ label })}
        autoFocus={field.label === ''}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        maxLength={500}
      />
      {field.options && (
        <ChoiceOptionsField
          value={field.options}
          onChange={(options) => updateField({ options })}
        />
      )}
      <ContactMappingField
        field={field}
        otherFields={fields.filter((other) => other !== field)}
        onChange={updateField}
      />
      <RowGroup>
        <SwitchRow
          label={t('required')}
          value={field.required ?? false}
          onChange={(required) => updateField({ required })}
        />
        <Row
          title={t('position', { position: index + 1, total: fields.length })}
          action={
            <>
              <IconButton
                icon="arrow-up"
                label={t('moveUp')}
                isDisabled={index === 0}
                onPress={() => onChange(moveItem(fields, index, index - 1))}
              />
              <IconButton
                icon="arrow-down"
                label={t('moveDown')}
                isDisabled={index === fields.length - 1}
                onPress={() => onChange(moveItem(fields, index, index + 1))}
              />
            </>
          }
        />
      </RowGroup>
    </>
  );
}
