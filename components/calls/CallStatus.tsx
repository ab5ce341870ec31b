import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { formatSeconds } from '@/components/conversation/messageText';
import { useNow } from '@/hooks/useNow';
import type { CallState } from '@/services/device/callProgress';
import type { VoiceCall } from '@/services/device/voice';
import type { TextVariant } from '@/utils/theme';

import { type CallParty, getCallFailure } from './callText';

const TIMER_INTERVAL_MS = 250;

export interface CallViewProps {
  party: CallParty;
  state: CallState;
  direction: VoiceCall['direction'];
}

/** Shows "Ringing…", the timer, or why the call ended. */
export function CallStatus({
  state,
  direction,
  variant,
}: Omit<CallViewProps, 'party'> & { variant: TextVariant }): ReactNode {
  const { t } = useTranslation('calls');
  const now = useNow(TIMER_INTERVAL_MS);
  const { status, answeredAt, endReason } = state;
  const failure = getCallFailure(direction, endReason);
  if (status === 'active')
    return (
      <AppText
        role="timer"
        variant={variant}
        color="green"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatSeconds(Math.max(differenceInSeconds(now, answeredAt ?? now), 0))}
      </AppText>
    );
  const isIncoming = direction === 'in' && status === 'ringing';
  return (
    <AppText aria-live="polite" variant={variant} color={failure ? 'amber' : 'blue'}>
      {failure ? t(`failure.${failure}.title`) : t(`status.${isIncoming ? 'incoming' : status}`)}
    </AppText>
  );
}
