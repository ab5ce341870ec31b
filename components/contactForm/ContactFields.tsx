import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { CustomValueField } from '@/components/customFields/CustomValueField';
import { FormSection } from '@/components/form/FormSection';
import { PhoneField } from '@/components/form/PhoneField';
import { EMAIL_INPUT, TextField } from '@/components/form/TextField';
import { useDuplicateMatches } from '@/hooks/useContactPreviews';
import { useStableValue } from '@/hooks/useStableValue';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { DuplicateNotice } from './DuplicateNotice';
import { LeadFields } from './LeadFields';
import type { ContactForm } from './useContactForm';

const DUPLICATE_CHECK_DELAY_MS = 350;
const NAME_INPUT = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_SHORT_TEXT_LENGTH,
  className: 'flex-1',
} as const;

export function ContactFields({
  form,
  contactId,
}: {
  form: ContactForm;
  contactId: string;
}): ReactNode {
  const { t } = useTranslation('contacts');
  const { firstName, lastName, email, phone } = form.values;
  const [identifiers] = useDebounce(
    useStableValue({ firstName, lastName, email, phone }),
    DUPLICATE_CHECK_DELAY_MS,
  );
  const matches = useDuplicateMatches({ ...identifiers, excludedId: contactId });
  return (
    <>
      <FormSection title={t('fields.name')}>
        <View className="flex-row gap-2">
          <TextField
            {...form.bindField('firstName')}
            {...NAME_INPUT}
            label={t('fields.firstName')}
          />
          <TextField {...form.bindField('lastName')} {...NAME_INPUT} label={t('fields.lastName')} />
        </View>
        <DuplicateNotice matches={matches} field="name" />
      </FormSection>
      <FormSection title={t('detail.reach')}>
        <TextField
          {...form.bindField('email')}
          {...EMAIL_INPUT}
          label={t('fields.email')}
          hint={t('form.reachHint')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
        <DuplicateNotice matches={matches} field="email" />
        <PhoneField
          {...form.bindField('phone')}
          label={t('fields.phone')}
          hint={t('form.phoneHint')}
        />
        <DuplicateNotice matches={matches} field="phone" />
        <TextField
          {...form.bindField('igHandle')}
          label={t('fields.igHandle')}
          placeholder={t('form.handlePlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
      </FormSection>
      <LeadFields form={form} />
      <CustomValueFields form={form} />
    </>
  );
}

function CustomValueFields({ form }: { form: ContactForm }): ReactNode {
  const { t } = useTranslation('contacts');
  if (form.customFields.length === 0) return null;
  const { value: values, onChange, scrollRequest } = form.bindField('customValues');
  const errors = form.submitCount > 0 ? form.errors.customValues : undefined;
  const firstInvalidField = form.customFields.find((field) => errors?.[field.id]);
  return (
    <FormSection title={t('customFields.title')}>
      {form.customFields.map((field) => (
        <CustomValueField
          key={field.id}
          field={field}
          value={values[field.id] ?? ''}
          onChange={(value) => onChange({ ...values, [field.id]: value })}
          error={errors?.[field.id]}
          scrollRequest={field === firstInvalidField ? scrollRequest : undefined}
        />
      ))}
    </FormSection>
  );
}
