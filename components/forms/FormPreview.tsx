import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Notice } from '@/components/common/Notice';
import { Field } from '@/components/form/Field';
import { PhoneField } from '@/components/form/PhoneField';
import { EMAIL_INPUT, TextField } from '@/components/form/TextField';
import type { FormField } from '@/services/api/generated';

import { getFieldTitle, removeBlankOptions } from './formFields';

export function FormPreview({ fields }: { fields: FormField[] }): ReactNode {
  const { t } = useTranslation('forms');
  return (
    <>
      <Notice tone="sky" icon="eye-outline" message={t('preview.notice')} />
      <Card className="gap-4 p-3.5">
        {fields.map((field) =>
          field.type === 'checkbox' ? (
            <CheckboxPreview key={field.key} field={field} />
          ) : (
            <AnswerPreview key={field.key} field={removeBlankOptions(field)} />
          ),
        )}
      </Card>
    </>
  );
}

function CheckboxPreview({ field }: { field: FormField }): ReactNode {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <RowGroup>
      <ChoiceRow
        role="checkbox"
        title={getFieldTitle(field)}
        isSelected={isChecked}
        onPress={() => setIsChecked(!isChecked)}
      />
    </RowGroup>
  );
}

function AnswerPreview({ field }: { field: FormField }): ReactNode {
  const { t } = useTranslation('forms');
  const [answer, setAnswer] = useState('');
  const title = getFieldTitle(field);
  const label = field.required ? title : t('preview.optional', { title });
  const binding = { label, value: answer, onChange: setAnswer };

  switch (field.type) {
    case 'email':
      return <TextField {...binding} {...EMAIL_INPUT} />;
    case 'phone':
      return <PhoneField {...binding} />;
    case 'choice':
      return (
        <Field label={label}>
          <RowGroup>
            {field.options?.map((option, index) => (
              <ChoiceRow
                key={index}
                title={option}
                isSelected={option === answer}
                onPress={() => setAnswer(option)}
              />
            ))}
          </RowGroup>
        </Field>
      );
    default:
      return <TextField {...binding} multiline={field.type === 'long_text'} />;
  }
}
