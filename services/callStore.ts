import { createId } from '@/utils/ids';
import { ObservableValue } from '@/utils/ObservableValue';

import { type ContactSummary, createCallCredentials, identifyCaller } from './api/generated';
import type { Voice, VoiceCall, VoiceLine } from './device/voice';

export type CallContact = Pick<ContactSummary, 'id' | 'displayName'>;

export interface CallSession {
  id: string;
  call: VoiceCall;
  /** Null for a withheld number, and until the server has identified a caller. */
  contact: CallContact | null;
}

/** The open workspace's line and its call, shared by the Call buttons and the call screen. */
class CallStore {
  readonly session = new ObservableValue<CallSession | null>(null);
  private line: VoiceLine | null = null;

  openLine(voice: Voice): void {
    this.line ??= voice.openLine({
      fetchCredentials: async () => (await createCallCredentials({ throwOnError: true })).data,
      onIncomingCall: (call) => void this.receiveCall(call),
    });
  }

  closeLine(): void {
    this.line?.closeLine();
    this.line = null;
    this.clearSession();
  }

  startCall(contact: CallContact, phone: string): void {
    if (!this.line) throw new Error('startCall requires an open line');
    const call = this.line.startCall(phone, contact.id);
    this.session.setValue({ id: createId(), call, contact });
  }

  clearSession(): void {
    this.session.setValue(null);
  }

  private async receiveCall(call: VoiceCall): Promise<void> {
    const session = { id: createId(), call, contact: null };
    this.session.setValue(session);
    if (!call.phone) return;
    // If the request fails, the call rings with its number in place of a name.
    const { data: contact } = await identifyCaller({
      body: { phone: call.phone },
      throwOnError: false,
    });
    if (contact && this.session.getValue() === session)
      this.session.setValue({ ...session, contact });
  }
}

export const callStore = new CallStore();
