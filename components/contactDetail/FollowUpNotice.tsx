import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useNow } from '@/hooks/useNow';
import { useQuickEdits } from '@/hooks/useQuickEdits';
import type { ContactResponse } from '@/services/api/generated';
import { formatDay, getLocalDay } from '@/utils/dates';
import { getFollowUpStatus } from '@/utils/followUps';

const TONES = { overdue: 'red', today: 'amber', upcoming: 'blue' } as const;

export function FollowUpNotice({ contact }: { contact: ContactResponse }): ReactNode {
  const { t } = useTranslation('contacts');
  const today = getLocalDay(useNow(), useWorkspace().timeZone);
  const { setFollowUp } = useQuickEdits();
  if (!contact.followUpOn) return null;
  const status = getFollowUpStatus(contact.followUpOn, today);
  return (
    <Notice
      tone={TONES[status]}
      icon="alarm"
      message={t(`followUp.${status}`, { date: formatDay(contact.followUpOn) })}
      action={{ label: t('followUp.markDone'), onPress: () => setFollowUp(contact, null) }}
    />
  );
}
