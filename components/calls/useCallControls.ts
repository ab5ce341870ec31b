import { useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import type { VoiceCall } from '@/services/device/voice';
import { playSelectionHaptic } from '@/services/haptics';

export interface CallControls {
  isMuted: boolean;
  isSpeakerOn: boolean;
  isKeypadOpen: boolean;
  sentTones: string;
  toggleMute: () => void;
  toggleSpeaker: () => void;
  toggleKeypad: () => void;
  sendTone: (tone: string) => void;
}

export function useCallControls(call: VoiceCall): CallControls {
  const { voice } = useAdapters();
  const [isMuted, setIsMuted] = useState(false);
  const [isSpeakerOn, setIsSpeakerOn] = useState(false);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const [sentTones, setSentTones] = useState('');
  return {
    isMuted,
    isSpeakerOn,
    isKeypadOpen,
    sentTones,
    toggleMute: () => {
      call.setMuted(!isMuted);
      setIsMuted(!isMuted);
    },
    toggleSpeaker: () => {
      voice.setSpeakerOn(!isSpeakerOn);
      setIsSpeakerOn(!isSpeakerOn);
    },
    toggleKeypad: () => setIsKeypadOpen(!isKeypadOpen),
    sendTone: (tone) => {
      playSelectionHaptic();
      call.sendTone(tone);
      setSentTones((tones) => tones + tone);
    },
  };
}
