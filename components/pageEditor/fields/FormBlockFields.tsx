import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormPickerField } from '@/components/forms/FormPickerField';

import { type BlockFieldsProps, createFieldBinder } from './fieldBinding';
import { OptionRow } from './OptionRows';
import { TagsField } from './TagsField';
import { LineField } from './TextInputs';

export function FormBlockFields(props: BlockFieldsProps<'form'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  const { formId } = props.values;
  return (
    <>
      <FormPickerField {...bindField('formId')} label={t('form')} purpose="signup" />
      {formId && (
        <Button
          label={t('editQuestions')}
          icon="create-outline"
          variant="tinted"
          size="small"
          onPress={() => router.push(`/forms/${formId}/edit`)}
        />
      )}
      <LineField {...bindField('buttonLabel')} label={t('buttonLabel')} />
      <TagsField {...bindField('tags')} label={t('formTags')} />
      <LineField {...bindField('title')} label={t('title')} />
      <LineField {...bindField('note')} label={t('note')} />
      <LineField
        {...bindField('successMessage')}
        label={t('successMessage')}
        hint={t('successHint')}
      />
      <OptionRow {...bindField('layout')} label={t('layout')} options={['plain', 'card']} />
    </>
  );
}
