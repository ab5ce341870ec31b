import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/common/ErrorState';
import { StackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('appName')} />
      <NotFoundState />
    </Screen>
  );
}
