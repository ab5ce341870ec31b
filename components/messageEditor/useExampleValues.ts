import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { useNow } from '@/hooks/useNow';
import { formatDay, formatTimeZone, formatWallTime, getLocalDay, shiftDay } from '@/utils/dates';

import type { MergeField } from './mergeFields';

/** Returns the merge values of an example contact who has a session tomorrow. */
export function useExampleValues(): Record<MergeField, string> {
  const { t } = useTranslation('campaigns');
  const { name, timeZone } = useWorkspace();
  const tomorrow = shiftDay(getLocalDay(useNow(), timeZone), 1);
  return {
    ...t('messageEditor.examples', { returnObjects: true }),
    business: name,
    date: formatDay(tomorrow, 'EEEE, MMMM d'),
    time: `${formatWallTime('10:00')} ${formatTimeZone(timeZone)}`,
  };
}
