import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { FormSection } from '@/components/form/FormSection';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { TagChips } from '@/components/tags/TagChips';
import { TagPickerSheet } from '@/components/tags/TagPickerSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';
import { listStageOptions } from '@/utils/stages';

import type { ContactForm } from './useContactForm';

export function LeadFields({ form }: { form: ContactForm }): ReactNode {
  const { t } = useTranslation('contacts');
  const tagPicker = useDisclosure();
  const tags = form.bindField('tags');
  const followUpOn = form.bindField('followUpOn');
  return (
    <FormSection title={t('form.lead')}>
      <SelectField
        {...form.bindField('stage')}
        label={t('fields.stage')}
        options={listStageOptions()}
      />
      <Field label={t('fields.tags')}>
        <TagChips names={tags.value} onEdit={tagPicker.onOpen} />
      </Field>
      <TextField
        {...form.bindField('source')}
        label={t('fields.source')}
        placeholder={t('form.sourcePlaceholder')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <DateTimeField
        {...followUpOn}
        label={t('fields.followUpOn')}
        hint={t('followUp.hint')}
        mode="date"
        onClear={() => followUpOn.onChange(null)}
      />
      <TagPickerSheet
        {...tagPicker}
        title={t('fields.tags')}
        selectedNames={tags.value}
        onConfirm={tags.onChange}
      />
    </FormSection>
  );
}
