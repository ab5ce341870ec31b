import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { TextField, URL_INPUT } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import type { DomainResponse } from '@/services/api/generated';
import { createDomainMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { createId } from '@/utils/ids';
import { MAX_URL_LENGTH } from '@/utils/limits';

interface AddDomainSheetProps extends SheetControl {
  onAdded: (domain: DomainResponse) => void;
}

export function AddDomainSheet({ onAdded, ...sheet }: AddDomainSheetProps): ReactNode {
  const { t } = useTranslation('funnels');
  return (
    <Sheet {...sheet} title={t('domains.connect')}>
      <DomainForm onAdded={onAdded} />
    </Sheet>
  );
}

function DomainForm({ onAdded }: Pick<AddDomainSheetProps, 'onAdded'>): ReactNode {
  const { t } = useTranslation(['funnels', 'common']);
  const [id] = useState(createId);
  const creation = useMutation(createDomainMutation());
  const form = useForm({
    initialValues: { hostname: '' },
    validationSchema: object({ hostname: string().trim().required(t('errors.invalid_hostname')) }),
    onSubmit: async ({ hostname }) =>
      onAdded(await creation.mutateAsync({ body: { id, hostname } })),
  });
  return (
    <>
      <TextField
        {...form.bindField('hostname')}
        {...URL_INPUT}
        label={t('settings.domain')}
        placeholder={t('domains.placeholder')}
        hint={t('domains.hint')}
        maxLength={MAX_URL_LENGTH}
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('common:actions.continue')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
