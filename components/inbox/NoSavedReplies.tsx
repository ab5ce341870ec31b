import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

export function NoSavedReplies({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'savedReplies' });
  return (
    <EmptyState
      icon="flash-outline"
      tone="amber"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('create'), icon: 'add', onPress: onCreate }}
    />
  );
}
