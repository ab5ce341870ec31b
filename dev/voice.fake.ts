import { type CallEndReason, CallProgress } from '@/services/device/callProgress';
import type {
  MicrophonePermission,
  Voice,
  VoiceCall,
  VoiceLine,
  VoiceLineOptions,
} from '@/services/device/voice';
import { createId } from '@/utils/ids';

export class FakeCall implements VoiceCall {
  readonly progress = new CallProgress();
  isMuted = false;
  sentTones = '';

  constructor(
    readonly direction: 'in' | 'out',
    readonly phone: string | null,
  ) {}

  answerCall(): void {
    this.progress.markAnswered();
  }

  endCall(): void {
    this.progress.markEndedLocally();
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
  }

  sendTone(tone: string): void {
    this.sentTones += tone;
  }

  simulateRinging(): void {
    this.progress.updateState({ status: 'ringing', callId: createId() });
  }
}

export class FakeVoice implements Voice {
  permission: MicrophonePermission = 'undetermined';
  promptResult: MicrophonePermission = 'granted';
  /** What happens to an outgoing call after `ringDurationMs`. */
  outcome: 'answered' | CallEndReason = 'answered';
  ringDurationMs = 2000;
  isSpeakerOn = false;
  latestCall: FakeCall | null = null;
  lineOptions: VoiceLineOptions | null = null;

  async getMicrophonePermission(): Promise<MicrophonePermission> {
    return this.permission;
  }

  async requestMicrophonePermission(): Promise<MicrophonePermission> {
    this.permission = this.promptResult;
    return this.permission;
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.isSpeakerOn = isSpeakerOn;
  }

  openLine(options: VoiceLineOptions): VoiceLine {
    this.lineOptions = options;
    return {
      startCall: (phone) => {
        const call = new FakeCall('out', phone);
        this.latestCall = call;
        options.fetchCredentials().then(
          () => this.simulateOutcome(call),
          () => call.progress.markEnded('failed'),
        );
        return call;
      },
      closeLine: () => {
        this.lineOptions = null;
        this.latestCall?.endCall();
      },
    };
  }

  simulateIncomingCall(phone: string | null): void {
    if (!this.lineOptions) throw new Error('No line is open: the Calls channel is not connected');
    this.latestCall = new FakeCall('in', phone);
    this.latestCall.simulateRinging();
    this.lineOptions.onIncomingCall(this.latestCall);
  }

  simulateRemoteEnd(reason: CallEndReason): void {
    this.latestCall?.progress.markEnded(reason);
  }

  private simulateOutcome(call: FakeCall): void {
    const { outcome } = this;
    call.simulateRinging();
    setTimeout(
      () => (outcome === 'answered' ? call.answerCall() : call.progress.markEnded(outcome)),
      this.ringDurationMs,
    );
  }
}
