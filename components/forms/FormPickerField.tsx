import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { QueryContent } from '@/components/common/QueryContent';
import { Sheet } from '@/components/common/Sheet';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import type { FieldProps } from '@/components/form/Field';
import { PressableField } from '@/components/form/PressableField';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getErrorCode } from '@/services/api/errors';
import {
  getFormOptions,
  listFormsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

import type { FormTemplateName } from './formTemplates';
import { NewFormSheet } from './NewFormSheet';

interface FormPickerFieldProps extends FieldProps, FieldBinding<string | null> {
  /** Selects the questions that a new form starts with. */
  purpose?: FormTemplateName;
}

export function FormPickerField({
  value,
  onChange,
  purpose = 'intake',
  ...field
}: FormPickerFieldProps): ReactNode {
  const { t } = useTranslation('forms');
  const pickerSheet = useDisclosure();
  const newFormSheet = useDisclosure();
  const [lastCreatedId, setLastCreatedId] = useState<string>();
  const selected = useQuery({
    ...getFormOptions({ path: { form_id: value ?? '' } }),
    enabled: Boolean(value),
  });
  const isDeleted = selected.isError && getErrorCode(selected.error) === 'not_found';
  const selectedName = isDeleted ? t('picker.deleted') : (selected.data?.name ?? t('detail.title'));

  function selectForm(formId: string | null): void {
    pickerSheet.onClose();
    newFormSheet.onClose();
    onChange(formId);
  }

  function startNewForm(): void {
    pickerSheet.onClose();
    newFormSheet.onOpen();
  }

  return (
    <>
      <PressableField
        {...field}
        icon="document-text-outline"
        text={value && selectedName}
        placeholder={t('picker.none')}
        onPress={pickerSheet.onOpen}
        onClear={() => onChange(null)}
      />
      <Sheet
        {...pickerSheet}
        title={field.label}
        isTall
        footer={<Button label={t('newForm')} icon="add" variant="tinted" onPress={startNewForm} />}
      >
        <FormChoices value={value} onChange={selectForm} />
      </Sheet>
      <NewFormSheet
        // The next form starts from the template again.
        key={lastCreatedId}
        {...newFormSheet}
        templateName={purpose}
        onSaved={({ id }) => {
          selectForm(id);
          setLastCreatedId(id);
        }}
      />
    </>
  );
}

function FormChoices({ value, onChange }: FieldBinding<string | null>): ReactNode {
  const { t } = useTranslation('forms');
  const query = usePagedQuery(listFormsOptions());
  return (
    <QueryContent query={query} subject={t('list.subject')}>
      {(data) => (
        <RowGroup>
          <ChoiceRow title={t('picker.none')} isSelected={!value} onPress={() => onChange(null)} />
          {flattenPages(data).map(({ id, name, fields }) => (
            <ChoiceRow
              key={id}
              title={name}
              subtitle={t('questionCount', { count: fields.length })}
              isSelected={id === value}
              onPress={() => onChange(id)}
            />
          ))}
          <ShowMoreButton query={query} />
        </RowGroup>
      )}
    </QueryContent>
  );
}
