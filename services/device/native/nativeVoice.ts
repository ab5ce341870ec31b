import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { AppState } from 'react-native';
import InCallManager from 'react-native-incall-manager';
// This import throws in a browser, so ./index.ts does not export this adapter.
import { registerGlobals } from 'react-native-webrtc';

import { SipLine } from '@/services/device/sip/SipLine';
import type { Voice } from '@/services/device/voice';

import { manageCallAudio } from './callAudio';

registerGlobals();

export const nativeVoice: Voice = {
  getMicrophonePermission: async () => (await getRecordingPermissionsAsync()).status,
  requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).status,
  // false would force the earpiece. null restores the default route, which can be a headset.
  // @ts-expect-error The library accepts null, and its types omit it.
  setSpeakerOn: (isSpeakerOn) => InCallManager.setForceSpeakerphoneOn(isSpeakerOn || null),

  openLine({ fetchCredentials, onIncomingCall }) {
    const line = new SipLine({
      fetchCredentials,
      onIncomingCall: (call) => {
        // Android keeps the socket open in the background, where the call cannot be answered.
        if (AppState.currentState === 'background') return call.endCall();
        manageCallAudio(call);
        onIncomingCall(call);
      },
    });
    return {
      startCall: (phone, contactId) => {
        const call = line.startCall(phone, contactId);
        manageCallAudio(call);
        return call;
      },
      closeLine: () => line.closeLine(),
    };
  },
};
