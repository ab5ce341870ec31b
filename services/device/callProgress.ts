import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { ObservableValue } from '@/utils/ObservableValue';

export type CallEndReason =
  | 'completed'
  /** The connection was lost after the call was answered. */
  | 'dropped'
  /** This device ended the call before it was answered. */
  | 'cancelled'
  | 'answeredElsewhere'
  | 'noAnswer'
  | 'busy'
  | 'invalidNumber'
  | 'failed';

export interface CallState {
  status: 'connecting' | 'ringing' | 'active' | 'ended';
  /** The SIP Call-ID, or null until the call leaves the device. */
  callId: string | null;
  startedAt: Date;
  answeredAt: Date | null;
  endReason: CallEndReason | null;
  /** Set when the call ends. 0 means unanswered. */
  durationSec: number;
}

/** The state of one call. Nothing changes it after the call has ended. */
export class CallProgress extends ObservableValue<CallState> {
  constructor() {
    super({
      status: 'connecting',
      callId: null,
      startedAt: new Date(),
      answeredAt: null,
      endReason: null,
      durationSec: 0,
    });
  }

  get hasEnded(): boolean {
    return this.getValue().status === 'ended';
  }

  updateState(changes: Partial<CallState>): void {
    if (!this.hasEnded) this.setValue({ ...this.getValue(), ...changes });
  }

  markAnswered(): void {
    this.updateState({ status: 'active', answeredAt: new Date() });
  }

  markEnded(endReason: CallEndReason): void {
    const { answeredAt } = this.getValue();
    const durationSec = answeredAt ? Math.max(differenceInSeconds(new Date(), answeredAt), 1) : 0;
    this.updateState({ status: 'ended', endReason, durationSec });
  }

  markEndedLocally(): void {
    this.markEnded(this.getValue().answeredAt ? 'completed' : 'cancelled');
  }
}
