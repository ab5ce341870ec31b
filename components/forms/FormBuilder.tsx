import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { AddButton } from '@/components/common/AddButton';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { Field } from '@/components/form/Field';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Form } from '@/hooks/useForm';
import type { FormField, FormFieldType, FormUpdate } from '@/services/api/generated';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { createField, FIELD_TYPES, MAX_FIELD_COUNT } from './formFields';
import { FormPreview } from './FormPreview';
import { QuestionList, type ScrollableRef } from './QuestionList';
import { QuestionSheet } from './QuestionSheet';

interface FormBuilderProps {
  editor: Form<FormUpdate>;
  scrollView: ScrollableRef;
}

export function FormBuilder({ editor, scrollView }: FormBuilderProps): ReactNode {
  const { t } = useTranslation('forms');
  const { value: fields, onChange: setFields, ...fieldsStatus } = editor.bindField('fields');
  const [editedKey, setEditedKey] = useState<string>();
  const questionSheet = useDisclosure();
  const typeSheet = useDisclosure();
  const previewSheet = useDisclosure();

  function editField(field: FormField): void {
    setEditedKey(field.key);
    questionSheet.onOpen();
  }

  function addField(type: FormFieldType): void {
    const field = createField(type, fields);
    setFields([...fields, field]);
    editField(field);
  }

  return (
    <>
      <FormSection title={t('editor.about')}>
        <TextField
          {...editor.bindField('name')}
          label={t('editor.name')}
          hint={t('editor.nameHint')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
      </FormSection>
      <Section
        title={t('editor.questions')}
        action={
          fields.length > 0
            ? { label: t('preview.title'), onPress: previewSheet.onOpen }
            : undefined
        }
      >
        <Field label={t('editor.questions')} isLabelHidden {...fieldsStatus}>
          <QuestionList
            fields={fields}
            showsErrors={editor.submitCount > 0}
            scrollView={scrollView}
            onReorder={setFields}
            onEdit={editField}
          />
        </Field>
        {fields.length < MAX_FIELD_COUNT && (
          <AddButton label={t('editor.addQuestion')} onPress={typeSheet.onOpen} />
        )}
      </Section>
      <ActionSheet
        {...typeSheet}
        title={t('editor.addQuestion')}
        actions={(Object.keys(FIELD_TYPES) as FormFieldType[]).map((type) => ({
          ...FIELD_TYPES[type],
          label: t(`types.${type}`),
          onPress: () => addField(type),
        }))}
      />
      <QuestionSheet {...questionSheet} fields={fields} fieldKey={editedKey} onChange={setFields} />
      <Sheet {...previewSheet} title={t('preview.title')} isTall>
        <FormPreview fields={fields} />
      </Sheet>
    </>
  );
}
