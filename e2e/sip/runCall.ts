/** Makes one call with the app's SIP client, for server/tests/integrations/test_kamailio.py. */
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import type { CallCredentials } from '@/services/api/generated';
import { SipLine } from '@/services/device/sip/SipLine';
import type { VoiceCall } from '@/services/device/voice';

import { installStubWebRtc } from './stubWebRtc';

const POLL_INTERVAL_MS = 10;

interface Scenario {
  /** An agent that calls `phone`, and hangs up once it is answered. */
  caller: CallCredentials | null;
  /** An agent that registers and answers. */
  callee: CallCredentials | null;
  phone: string;
}

async function waitUntil(isMet: () => boolean) {
  while (!isMet()) await delay(POLL_INTERVAL_MS);
}

async function runCall({ caller, callee, phone }: Scenario) {
  const calls: VoiceCall[] = [];
  const openLine = (credentials: CallCredentials) =>
    new SipLine({
      fetchCredentials: async () => credentials,
      onIncomingCall: (call) => {
        calls.push(call);
        setImmediate(() => call.answerCall());
      },
    });

  if (callee) {
    const calleeLine = openLine(callee);
    await waitUntil(() => calleeLine.isRegistered);
  }
  if (caller) calls.push(openLine(caller).startCall(phone, randomUUID()));
  await waitUntil(() => ['active', 'ended'].includes(calls[0]?.progress.getValue().status));
  if (caller) {
    calls[0].endCall();
    await waitUntil(() => calls.every((call) => call.progress.hasEnded));
  }
  return calls.map((call) => ({ phone: call.phone, ...call.progress.getValue() }));
}

installStubWebRtc();
void runCall(JSON.parse(process.argv[2])).then((states) =>
  process.stdout.write(JSON.stringify(states), () => process.exit()),
);
