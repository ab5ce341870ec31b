import InCallManager from 'react-native-incall-manager';

import type { VoiceCall } from '@/services/device/voice';

const VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];
const MAX_RING_SECONDS = 60;

/** Plays the tones of `call`, and holds the audio route and the proximity sensor until it ends. */
export function manageCallAudio({ direction, progress }: VoiceCall): void {
  if (direction === 'out') InCallManager.start({ media: 'audio' });
  let previousStatus = progress.getValue().status;

  progress.addListener(() => {
    const { status } = progress.getValue();
    if (status === previousStatus) return;
    if (previousStatus === 'ringing') stopRinging(direction);
    previousStatus = status;
    if (status === 'ringing') startRinging(direction);
    // Only an incoming call returns to this status, when the user answers it.
    if (status === 'connecting') InCallManager.start({ media: 'audio' });
    if (status === 'ended') InCallManager.stop();
  });
}

function startRinging(direction: VoiceCall['direction']): void {
  if (direction === 'out') InCallManager.startRingback('_DTMF_');
  else InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', MAX_RING_SECONDS);
}

function stopRinging(direction: VoiceCall['direction']): void {
  if (direction === 'out') InCallManager.stopRingback();
  else InCallManager.stopRingtone();
}
