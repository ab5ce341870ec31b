import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import type { AutomationResponse } from '@/services/api/generated';
import { getAutomationOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export interface AutomationProps {
  automation: AutomationResponse;
}

/** Loads the automation that the route's `id` names. */
export function AutomationLoader({
  children,
}: {
  children: (automation: AutomationResponse) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('automations');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getAutomationOptions({ path: { automation_id: id } }));
  return (
    <QueryScreen query={query} title={t('builder.title')} subject={t('builder.subject')}>
      {children}
    </QueryScreen>
  );
}
