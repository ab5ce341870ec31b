import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/form/TextField';

export function SegmentNameField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation('segments');
  return (
    <TextField
      {...props}
      label={t('segment.name')}
      placeholder={t('segment.namePlaceholder')}
      maxLength={200}
    />
  );
}
