import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission';
import type { VoiceCall } from '@/services/device/voice';

import { HandsetButton } from './CallControl';

export function IncomingCallControls({ call }: { call: VoiceCall }): ReactNode {
  const { t } = useTranslation('calls');
  const microphone = useMicrophonePermission();

  async function answerCall(): Promise<void> {
    if (await microphone.requestPermission()) call.answerCall();
  }

  return (
    <View className="gap-6 pb-6">
      {microphone.isDenied && (
        <Notice
          tone="amber"
          icon="mic-off-outline"
          message={t('microphone.neededToAnswer')}
          action={{ label: t('microphone.openSettings'), onPress: () => void openSettings() }}
        />
      )}
      <View className="flex-row justify-around">
        <HandsetButton action="end" label={t('controls.decline')} onPress={() => call.endCall()} />
        <HandsetButton
          action="answer"
          label={t('controls.answer')}
          onPress={() => void answerCall()}
        />
      </View>
    </View>
  );
}
