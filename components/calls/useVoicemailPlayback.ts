import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callStore } from '@/services/callStore';
import { showToast } from '@/services/toast';
import { ObservableValue } from '@/utils/ObservableValue';

const STATUS_INTERVAL_MS = 100;
const END_TOLERANCE_SECONDS = 0.1;

const latestPlayerId = new ObservableValue<string | null>(null);

interface VoicemailPlayback {
  status: 'paused' | 'loading' | 'playing' | 'failed';
  positionSec: number;
  togglePlayback: () => void;
  seekTo: (positionSec: number) => void;
}

/** Downloads `url` on the first play. Playback pauses for a call and for another voicemail. */
export function useVoicemailPlayback(url: string): VoicemailPlayback {
  const { t } = useTranslation('calls');
  // Without keepAudioSessionActive, pausing for a call would deactivate that call's audio on iOS.
  const player = useAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  const { playing, isLoaded, error, currentTime, duration } = useAudioPlayerStatus(player);
  const [hasSource, setHasSource] = useState(false);
  const status = getStatus();

  useEffect(() => callStore.session.addListener(() => player.pause()), [player]);
  useEffect(
    () =>
      latestPlayerId.addListener(() => {
        if (latestPlayerId.getValue() !== player.id) player.pause();
      }),
    [player],
  );

  function getStatus(): VoicemailPlayback['status'] {
    if (!hasSource) return 'paused';
    if (error) return 'failed';
    if (!isLoaded) return 'loading';
    return playing ? 'playing' : 'paused';
  }

  async function startPlayback(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true });
    latestPlayerId.setValue(player.id);
    if (!hasSource || error) player.replace({ uri: url });
    else if (duration - currentTime < END_TOLERANCE_SECONDS) await player.seekTo(0);
    setHasSource(true);
    player.play();
  }

  function togglePlayback(): void {
    if (status === 'playing' || status === 'loading') player.pause();
    else if (callStore.session.getValue())
      showToast({ message: t('alreadyInCall'), isError: true });
    else void startPlayback();
  }

  return {
    status,
    positionSec: currentTime,
    togglePlayback,
    seekTo: (positionSec) => void player.seekTo(positionSec),
  };
}
