import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import type { DuplicateMatch } from '@/services/api/generated';

interface DuplicateNoticeProps {
  matches: DuplicateMatch[];
  field: DuplicateMatch['matchedField'];
}

export function DuplicateNotice({ matches, field }: DuplicateNoticeProps): ReactNode {
  const { t } = useTranslation('contacts');
  const contact = matches.find((match) => match.matchedField === field)?.contact;
  if (!contact) return null;
  return (
    <Notice
      tone="amber"
      icon="people"
      message={t(`form.duplicate.${field}`, { name: contact.displayName })}
      action={{
        label: t('form.viewDuplicate'),
        onPress: () => router.push(`/contact/${contact.id}`),
      }}
    />
  );
}
