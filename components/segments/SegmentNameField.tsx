import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

export function SegmentNameField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation('segments');
  return (
    <TextField
      {...props}
      label={t('segment.name')}
      placeholder={t('segment.namePlaceholder')}
      maxLength={MAX_SHORT_TEXT_LENGTH}
    />
  );
}
