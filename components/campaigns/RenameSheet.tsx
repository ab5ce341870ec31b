import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { TextField } from '@/components/form/TextField';
import { type FieldBinding, useForm } from '@/hooks/useForm';

import { MAX_NAME_LENGTH } from './campaignValues';

type RenameSheetProps = SheetControl & FieldBinding<string>;

export function RenameSheet(props: RenameSheetProps): ReactNode {
  const { t } = useTranslation('campaigns');
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('name.rename')}>
      <RenameForm {...props} />
    </Sheet>
  );
}

function RenameForm({ value, onChange, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation(['campaigns', 'common']);
  const form = useForm({
    initialValues: { name: value },
    validationSchema: object({ name: string().trim().required(t('common:form.required')) }),
    onSubmit: ({ name }) => {
      onChange(name.trim());
      onClose();
    },
  });
  return (
    <>
      <TextField
        {...form.bindField('name')}
        autoFocus
        label={t('name.label')}
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('common:actions.save')} onPress={form.submitForm} />
    </>
  );
}
