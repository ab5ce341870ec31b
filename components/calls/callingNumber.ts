import type { ChannelList } from '@/services/api/generated';

/** Returns the number that the Calls channel is connected to, or null. */
export function findCallingNumber({ items }: ChannelList): string | null {
  return items.find(({ channel }) => channel === 'call')?.accountName ?? null;
}
