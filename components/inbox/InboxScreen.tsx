import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.inbox')} />
    </Screen>
  );
}
