import { UA, WebSocketInterface } from 'jssip';
import type { AnswerOptions } from 'jssip/lib/RTCSession';
import type { RTCSessionEvent } from 'jssip/lib/UA';

import type { CallCredentials } from '@/services/api/generated';
import type { VoiceCall, VoiceLine, VoiceLineOptions } from '@/services/device/voice';

import { BUSY_RESPONSE, SipCall } from './SipCall';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_SECONDS = 5;
const REGISTRATION_RETRY_DELAY_MS = 5000;
const E164_PATTERN = /^\+[1-9]\d{6,14}$/;

/** A SIP registration over WebSocket. It needs the WebRTC globals. */
export class SipLine implements VoiceLine {
  private agent: UA | null = null;
  private latestCall: SipCall | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(private readonly options: VoiceLineOptions) {
    this.registerAgent();
  }

  get isRegistered(): boolean {
    return this.agent?.isRegistered() ?? false;
  }

  startCall(phone: string, contactId: string): VoiceCall {
    const call = this.createCall('out', phone);
    this.prepareAgent()
      .then(({ agent, sessionOptions }) => {
        const extraHeaders = [`X-Larkline-Contact-Id: ${contactId}`];
        if (!call.progress.hasEnded) agent.call(phone, { ...sessionOptions, extraHeaders });
      })
      .catch(() => call.progress.markEnded('failed'));
    return call;
  }

  closeLine(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.latestCall?.endCall();
    this.agent?.stop();
  }

  private registerAgent(): void {
    this.prepareAgent().then(
      ({ agent }) => agent.register(),
      () => this.scheduleRegistration(),
    );
  }

  private scheduleRegistration(): void {
    clearTimeout(this.retryTimer);
    if (!this.isClosed)
      this.retryTimer = setTimeout(() => this.registerAgent(), REGISTRATION_RETRY_DELAY_MS);
  }

  /** Returns the agent, connected and holding new credentials. */
  private async prepareAgent(): Promise<{ agent: UA; sessionOptions: AnswerOptions }> {
    const credentials = await this.options.fetchCredentials();
    if (this.isClosed) throw new Error('SipLine is closed');
    const agent = (this.agent ??= this.startAgent(credentials));
    await waitForConnection(agent);
    agent.set('authorization_user', credentials.username);
    agent.set('password', credentials.password);
    const sessionOptions = {
      mediaConstraints: { audio: true, video: false },
      pcConfig: { iceServers: credentials.iceServers },
    };
    return { agent, sessionOptions };
  }

  private startAgent({ websocketUrl, uri }: CallCredentials): UA {
    const agent = new UA({
      sockets: [new WebSocketInterface(websocketUrl)],
      uri,
      register: false,
      connection_recovery_max_interval: MAX_RECONNECTION_DELAY_SECONDS,
    });
    agent.on('registrationExpiring', () => this.registerAgent());
    agent.on('registrationFailed', () => this.scheduleRegistration());
    agent.on('newRTCSession', (event: RTCSessionEvent) => this.handleSession(event));
    agent.start();
    return agent;
  }

  private handleSession({ session, request }: RTCSessionEvent): void {
    const callId = request.getHeader('Call-ID');
    if (session.direction === 'outgoing') {
      this.latestCall?.attachSession(session, callId);
    } else if (this.latestCall && !this.latestCall.progress.hasEnded) {
      session.terminate(BUSY_RESPONSE);
    } else {
      const caller = session.remote_identity.uri.user;
      const call = this.createCall('in', E164_PATTERN.test(caller) ? caller : null);
      call.attachSession(session, callId);
      this.options.onIncomingCall(call);
    }
  }

  private createCall(direction: 'in' | 'out', phone: string | null): SipCall {
    this.latestCall = new SipCall(
      direction,
      phone,
      async () => (await this.prepareAgent()).sessionOptions,
    );
    return this.latestCall;
  }
}

async function waitForConnection(agent: UA): Promise<void> {
  if (agent.isConnected()) return;
  await new Promise((resolve, reject) => {
    agent.once('connected', resolve);
    setTimeout(() => {
      agent.off('connected', resolve);
      reject(new Error(`SIP WebSocket did not connect within ${CONNECTION_TIMEOUT_MS} ms`));
    }, CONNECTION_TIMEOUT_MS);
  });
}
