import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallToggle, HandsetButton } from './CallControl';
import { Keypad } from './Keypad';
import type { CallControls } from './useCallControls';

interface ActiveCallControlsProps {
  controls: CallControls;
  isAnswered: boolean;
  onEnd: () => void;
}

export function ActiveCallControls({
  controls,
  isAnswered,
  onEnd,
}: ActiveCallControlsProps): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'controls' });
  return (
    <View className="w-full max-w-80 gap-6 self-center">
      {controls.isKeypadOpen && (
        <Keypad sentTones={controls.sentTones} onPress={controls.sendTone} />
      )}
      <View className="flex-row gap-2">
        <CallToggle
          icon="mic-off"
          label={t('mute')}
          isOn={controls.isMuted}
          isDisabled={!isAnswered}
          onPress={controls.toggleMute}
        />
        <CallToggle
          icon="keypad"
          label={t('keypad')}
          isOn={controls.isKeypadOpen}
          isDisabled={!isAnswered}
          onPress={controls.toggleKeypad}
        />
        <CallToggle
          icon="volume-high"
          label={t('speaker')}
          isOn={controls.isSpeakerOn}
          onPress={controls.toggleSpeaker}
        />
      </View>
      <HandsetButton action="end" label={t('end')} onPress={onEnd} />
    </View>
  );
}
