import type { CallCredentials } from '@/services/api/generated';

import type { CallProgress } from './callProgress';

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface VoiceCall {
  readonly direction: 'in' | 'out';
  /** The other party's E.164 number, or null if it is withheld. */
  readonly phone: string | null;
  readonly progress: CallProgress;
  answerCall(): void;
  /** Cancels, declines or hangs up, depending on the status. */
  endCall(): void;
  setMuted(isMuted: boolean): void;
  sendTone(tone: string): void;
}

export interface VoiceLineOptions {
  /** Credentials are short-lived, so this runs before each registration and each call. */
  fetchCredentials: () => Promise<CallCredentials>;
  /** Not called during another call: that caller gets a busy response. */
  onIncomingCall: (call: VoiceCall) => void;
}

/** The workspace's number on this device. It receives calls until it is closed. */
export interface VoiceLine {
  startCall(phone: string, contactId: string): VoiceCall;
  closeLine(): void;
}

export interface Voice {
  getMicrophonePermission(): Promise<MicrophonePermission>;
  requestMicrophonePermission(): Promise<MicrophonePermission>;
  openLine(options: VoiceLineOptions): VoiceLine;
  setSpeakerOn(isSpeakerOn: boolean): void;
}
