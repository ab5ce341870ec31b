import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import type { FieldBinding } from '@/hooks/useForm';

/** Offers to append opt-out wording to a text that has none. */
export function OptOutHint({ value, onChange }: FieldBinding<string>): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'messageEditor.optOut' });
  if (!value.trim() || value.includes('STOP')) return null;
  return (
    <Notice
      tone="amber"
      icon="hand-left-outline"
      message={t('hint')}
      action={{ label: t('add'), onPress: () => onChange(`${value.trimEnd()} ${t('wording')}`) }}
    />
  );
}
