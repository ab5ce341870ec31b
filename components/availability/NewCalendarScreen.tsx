import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { RowGroup } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { TextField, URL_INPUT } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { createExternalCalendarMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

const PROVIDERS = ['google', 'apple', 'outlook'] as const;

export function NewCalendarScreen(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'calendars' });
  const [id] = useState(createId);
  const createCalendar = useMutation(createExternalCalendarMutation());
  const form = useForm({
    initialValues: { name: t('defaultName'), url: '' },
    validationSchema: object({
      name: string().trim().required(t('nameRequired')),
      url: string()
        .trim()
        .required(t('urlInvalid'))
        .matches(/^(https?|webcals?):\/\/\S+$/i, t('urlInvalid')),
    }),
    onSubmit: async (values) => {
      await createCalendar.mutateAsync({ body: { id, ...values } });
      showToast({ message: t('added') });
      closeScreen();
    },
  });
  return (
    <FormScreen form={form} title={t('add')} submitLabel={t('submit')}>
      <FormSection title={t('formTitle')}>
        <TextField
          {...form.bindField('name')}
          label={t('name')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
        <TextField
          {...form.bindField('url')}
          {...URL_INPUT}
          label={t('url')}
          placeholder={t('urlPlaceholder')}
          hint={t('urlHint')}
          onSubmitEditing={form.submitForm}
        />
      </FormSection>
      <Section title={t('helpTitle')}>
        <RowGroup>
          {PROVIDERS.map((provider) => (
            <LabeledValue
              key={provider}
              label={t(`help.${provider}.name`)}
              value={t(`help.${provider}.steps`)}
            />
          ))}
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
