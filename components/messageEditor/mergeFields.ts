import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';

export const MERGE_FIELDS = ['first_name', 'last_name', 'email', 'business'] as const;

export type MergeField = (typeof MERGE_FIELDS)[number];

/** The merge values of an example contact. */
export function useExampleValues(): Record<MergeField, string> {
  const { t } = useTranslation('campaigns', { keyPrefix: 'messageEditor.examples' });
  return {
    first_name: t('first_name'),
    last_name: t('last_name'),
    email: t('email'),
    business: useWorkspace().name,
  };
}
