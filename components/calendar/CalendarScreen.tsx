import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.calendar')} />
    </Screen>
  );
}
