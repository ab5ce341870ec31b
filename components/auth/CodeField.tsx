import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import type { FieldBinding } from '@/hooks/useForm';
import { FONTS, TEXT_STYLES } from '@/utils/theme';

export const CODE_LENGTH = 6;

/** Keeps only the first CODE_LENGTH digits of what is typed or pasted. */
export function CodeField({ onChange, ...binding }: FieldBinding<string>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      {...binding}
      label={t('code.label')}
      onChange={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      placeholder={'•'.repeat(CODE_LENGTH)}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={{
        minHeight: 60,
        fontFamily: FONTS.bold,
        fontSize: TEXT_STYLES.figure.fontSize,
        letterSpacing: 10,
        textAlign: 'center',
      }}
    />
  );
}
