import type { BookingMessageText } from '@/services/api/generated';

export function isSameText(a: BookingMessageText, b: BookingMessageText): boolean {
  return a.subject === b.subject && a.body === b.body;
}
