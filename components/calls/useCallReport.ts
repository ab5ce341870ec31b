import { useMutation } from '@tanstack/react-query';

import { reportCallMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { CallSession } from '@/services/callStore';

/** Returns a function that adds an ended call to its contact's history. */
export function useCallReport(): (session: CallSession) => void {
  // The PBX reports the same call, so a failure here loses nothing and needs no toast.
  const { mutate } = useMutation({ ...reportCallMutation(), meta: { showsErrorInline: true } });

  return ({ call: { direction, phone, progress }, contact }) => {
    const { callId, startedAt, durationSec, endReason } = progress.getValue();
    if (!callId || !phone || endReason === 'answeredElsewhere' || endReason === 'failed') return;
    mutate({
      body: {
        callId,
        direction,
        phone,
        contactId: contact?.id,
        startedAt: startedAt.toISOString(),
        durationSec,
      },
    });
  };
}
