import { EventEmitter } from 'node:events';

import { waitFor } from '@testing-library/react-native';
import { UA } from 'jssip';
import { AppState } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { VoiceCall } from '@/services/device/voice';

import { nativeVoice } from '../nativeVoice';

jest.mock('expo-audio', () => ({}));
jest.mock('react-native-incall-manager');
jest.mock('react-native-webrtc', () => ({ registerGlobals: jest.fn() }));
jest.mock('jssip', () => ({ ...jest.requireActual('jssip'), UA: jest.fn() }));

const CREDENTIALS = {
  websocketUrl: 'wss://sip.invalid',
  uri: 'sip:+12025550100@sip.invalid',
  username: 'username',
  password: 'password',
  iceServers: [],
};

beforeEach(() => {
  AppState.currentState = 'active';
});

/** Opens a line on a mock SIP agent. `calls` collects the calls that reach the app. */
async function openLine() {
  const agent = Object.assign(new EventEmitter(), {
    isConnected: () => true,
    register: jest.fn(),
    set: jest.fn(),
    start: jest.fn(),
  });
  jest.mocked(UA).mockReturnValue(agent);
  const calls: VoiceCall[] = [];
  nativeVoice.openLine({
    fetchCredentials: async () => CREDENTIALS,
    onIncomingCall: (call) => calls.push(call),
  });
  await waitFor(() => expect(agent.register).toHaveBeenCalled());

  function receiveInvite(caller = '+12025550143') {
    const session = Object.assign(new EventEmitter(), {
      direction: 'incoming',
      remote_identity: { uri: { user: caller } },
      isEnded: () => false,
      isEstablished: () => false,
      terminate: jest.fn(),
    });
    agent.emit('newRTCSession', { session, request: { getHeader: () => 'call-1' } });
    return session;
  }

  return { calls, receiveInvite };
}

it.each([
  ['+12025550143', '+12025550143'],
  ['anonymous', null],
])('reports the caller %s as phone=%s', async (caller, expected) => {
  const { calls, receiveInvite } = await openLine();

  receiveInvite(caller);

  expect(calls.map(({ phone }) => phone)).toEqual([expected]);
});

it('answers 486 while the app is in the background', async () => {
  const { receiveInvite } = await openLine();
  AppState.currentState = 'background';

  expect(receiveInvite().terminate).toHaveBeenCalledWith({ status_code: 486 });
});

it('answers 486 during another call', async () => {
  const { receiveInvite } = await openLine();
  receiveInvite();

  expect(receiveInvite().terminate).toHaveBeenCalledWith({ status_code: 486 });
});

it('restores the default audio route when the speaker is turned off', () => {
  nativeVoice.setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(null);
});
