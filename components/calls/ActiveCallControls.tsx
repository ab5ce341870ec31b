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
  const keypadToggle = (
    <CallToggle
      icon="keypad"
      label={t('keypad')}
      isOn={controls.isKeypadOpen}
      isDisabled={!isAnswered}
      onPress={controls.toggleKeypad}
    />
  );
  const endButton = <HandsetButton action="end" label={t('end')} onPress={onEnd} />;

  // A second row below the keypad would push End call off a small phone.
  if (controls.isKeypadOpen)
    return (
      <View className="w-full max-w-80 gap-4 self-center">
        <Keypad sentTones={controls.sentTones} onPress={controls.sendTone} />
        <View className="flex-row gap-2">
          <View className="flex-1" />
          <View className="flex-1">{endButton}</View>
          {keypadToggle}
        </View>
      </View>
    );

  return (
    <View className="w-full max-w-80 gap-6 self-center">
      <View className="flex-row gap-2">
        <CallToggle
          icon="mic-off"
          label={t('mute')}
          isOn={controls.isMuted}
          isDisabled={!isAnswered}
          onPress={controls.toggleMute}
        />
        {keypadToggle}
        <CallToggle
          icon="volume-high"
          label={t('speaker')}
          isOn={controls.isSpeakerOn}
          onPress={controls.toggleSpeaker}
        />
      </View>
      {endButton}
    </View>
  );
}
