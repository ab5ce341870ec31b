import InCallManager from 'react-native-incall-manager';

import { FakeCall } from '@/dev/voice.fake';

import { manageCallAudio } from '../callAudio';

jest.mock('react-native-incall-manager');

beforeEach(() => jest.clearAllMocks());

function createRingingCall(direction: 'in' | 'out') {
  const call = new FakeCall(direction, '+12025550143');
  manageCallAudio(call);
  call.simulateRinging();
  return call;
}

it('plays the ringtone for an incoming call', () => {
  createRingingCall('in');

  expect(InCallManager.startRingtone).toHaveBeenCalledTimes(1);
});

it('stops the ringtone when the call is declined', () => {
  createRingingCall('in').endCall();

  expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1);
});

it('stops the ringback tone when an outgoing call is answered', () => {
  createRingingCall('out').answerCall();

  expect(InCallManager.stopRingback).toHaveBeenCalledTimes(1);
});

it('releases the audio route when the call ends', () => {
  createRingingCall('out').endCall();

  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});
