import { t } from 'i18next';

import type { CallSession } from '@/services/callStore';
import type { CallEndReason } from '@/services/device/callProgress';
import type { VoiceCall } from '@/services/device/voice';
import { formatPhoneNumber, isSamePhoneNumber } from '@/utils/phoneNumbers';

const FAILURES_BY_DIRECTION = {
  in: ['dropped', 'failed'],
  out: ['dropped', 'failed', 'busy', 'noAnswer', 'invalidNumber'],
} as const;

export type CallFailure = (typeof FAILURES_BY_DIRECTION.out)[number];

export interface CallParty {
  name: string;
  /** Null when `name` already is the number. */
  number: string | null;
}

/** Returns `endReason` if the call screen stays open to explain it. */
export function getCallFailure(
  direction: VoiceCall['direction'],
  endReason: CallEndReason | null,
): CallFailure | undefined {
  return FAILURES_BY_DIRECTION[direction].find((failure) => failure === endReason);
}

export function describeParty({ call, contact }: CallSession, country: string): CallParty {
  if (!call.phone) return { name: t('calls:withheldNumber'), number: null };
  const number = formatPhoneNumber(call.phone, country);
  if (!contact || isSamePhoneNumber(contact.displayName, call.phone))
    return { name: number, number: null };
  return { name: contact.displayName, number };
}
