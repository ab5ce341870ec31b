import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import type { StatusLineProps } from '@/components/contacts/StatusLine';
import type { LocalContact } from '@/services/offline/localContacts';
import { getLocalDay, type Instant } from '@/utils/dates';
import { getFollowUpStatus } from '@/utils/followUps';

/** Returns the most urgent fact about a lead: an unsent edit, a due follow-up, or its days in stage. */
export function getLeadStatus(
  {
    isPending,
    followUpOn,
    stageChangedAt,
  }: Pick<LocalContact, 'isPending' | 'followUpOn' | 'stageChangedAt'>,
  timeZone: string,
  now: Instant,
): StatusLineProps {
  if (isPending) return { icon: 'time-outline', color: 'amber', text: t('segments:list.pending') };
  const today = getLocalDay(now, timeZone);
  const followUpStatus = followUpOn && getFollowUpStatus(followUpOn, today);
  if (followUpStatus === 'today' || followUpStatus === 'overdue')
    return { icon: 'alarm', color: 'red', text: t(`segments:board.followUp.${followUpStatus}`) };
  const count = differenceInCalendarDays(
    parseISO(today),
    parseISO(getLocalDay(stageChangedAt, timeZone)),
  );
  return {
    icon: 'time-outline',
    color: 'muted',
    text: t('segments:board.daysInStage', { count: Math.max(count, 0) }),
  };
}
