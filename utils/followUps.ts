/** `followUpOn` and `today` are ISO dates in the workspace's time zone. */
export function getFollowUpStatus(
  followUpOn: string,
  today: string,
): 'overdue' | 'today' | 'upcoming' {
  if (followUpOn === today) return 'today';
  return followUpOn < today ? 'overdue' : 'upcoming';
}
