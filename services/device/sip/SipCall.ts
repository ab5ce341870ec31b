import { C as SipConstants } from 'jssip';
import type { AnswerOptions, EndEvent, RTCSession } from 'jssip/lib/RTCSession';

import { type CallEndReason, CallProgress } from '@/services/device/callProgress';
import type { VoiceCall } from '@/services/device/voice';

const { causes, DTMF_TRANSPORT } = SipConstants;

const ICE_GATHERING_TIMEOUT_MS = 1500;
const END_REASON_BY_CAUSE: Record<string, CallEndReason> = {
  [causes.BUSY]: 'busy',
  [causes.CANCELED]: 'noAnswer',
  [causes.NO_ANSWER]: 'noAnswer',
  [causes.EXPIRES]: 'noAnswer',
  [causes.UNAVAILABLE]: 'noAnswer',
  [causes.NOT_FOUND]: 'invalidNumber',
  [causes.ADDRESS_INCOMPLETE]: 'invalidNumber',
};
const DECLINED_STATUS_CODE = 603;

/** Unlike 603, this response leaves the workspace's other devices ringing. */
export const BUSY_RESPONSE = { status_code: 486 };

export class SipCall implements VoiceCall {
  readonly progress = new CallProgress();
  private session: RTCSession | null = null;

  constructor(
    readonly direction: 'in' | 'out',
    readonly phone: string | null,
    private readonly prepareSession: () => Promise<AnswerOptions>,
  ) {}

  attachSession(session: RTCSession, callId: string): void {
    this.session = session;
    this.progress.updateState({ callId });
    // JsSIP otherwise waits for every candidate, and an unreachable ICE server stalls the call.
    session.on('icecandidate', ({ ready }) =>
      setTimeout(() => session.isEnded() || ready(), ICE_GATHERING_TIMEOUT_MS),
    );
    session.on('progress', () => this.progress.updateState({ status: 'ringing' }));
    session.on('accepted', () => this.progress.markAnswered());
    session.on('failed', (event) => this.progress.markEnded(getFailureReason(event)));
    session.on('ended', ({ cause }) =>
      this.progress.markEnded(cause === causes.BYE ? 'completed' : 'dropped'),
    );
  }

  answerCall(): void {
    if (this.progress.getValue().status !== 'ringing') return;
    this.progress.updateState({ status: 'connecting' });
    this.prepareSession()
      .then((options) => this.session?.answer(options))
      .catch(() => {
        this.progress.markEnded('failed');
        this.endCall();
      });
  }

  endCall(): void {
    const { session } = this;
    const isDeclining = this.direction === 'in' && !session?.isEstablished();
    this.progress.markEndedLocally();
    if (session && !session.isEnded()) session.terminate(isDeclining ? BUSY_RESPONSE : {});
  }

  setMuted(isMuted: boolean): void {
    if (isMuted) this.session?.mute({ audio: true });
    else this.session?.unmute({ audio: true });
  }

  sendTone(tone: string): void {
    this.session?.sendDTMF(tone, { transportType: DTMF_TRANSPORT.INFO });
  }
}

function getFailureReason({ cause, message }: EndEvent): CallEndReason {
  // Despite its type, message is null after a local failure.
  if (message?.getHeader('Reason')?.includes('cause=200')) return 'answeredElsewhere';
  if (message && 'status_code' in message && message.status_code === DECLINED_STATUS_CODE)
    return 'busy';
  return END_REASON_BY_CAUSE[cause] ?? 'failed';
}
