import { useQuery } from '@tanstack/react-query';

import { getUnreadCountOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Returns the number of conversations that have an unread message. */
export function useUnreadCount(): number {
  return useQuery(getUnreadCountOptions()).data?.count ?? 0;
}
