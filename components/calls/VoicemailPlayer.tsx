import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { formatSeconds } from '@/components/conversation/messageText';

import { useVoicemailPlayback } from './useVoicemailPlayback';

const REWIND_SECONDS = 10;

export function VoicemailPlayer({
  url,
  durationSec,
}: {
  url: string;
  durationSec: number;
}): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'voicemail' });
  const { status, positionSec, togglePlayback, seekTo } = useVoicemailPlayback(url);
  const isStarted = status === 'playing' || status === 'loading';
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3 border-t border-border pt-3">
        <IconButton
          icon={isStarted ? 'pause' : 'play'}
          label={t(isStarted ? 'pause' : 'play')}
          variant="primary"
          onPress={togglePlayback}
        />
        <View className="flex-1 gap-1 pt-2">
          <ProgressBar label={t('progress')} fraction={positionSec / Math.max(durationSec, 1)} />
          <View className="flex-row justify-between">
            <AppText variant="caption">
              {status === 'loading' ? t('loading') : formatSeconds(Math.floor(positionSec))}
            </AppText>
            <AppText variant="caption">{formatSeconds(durationSec)}</AppText>
          </View>
        </View>
        <IconButton
          icon="play-back-outline"
          label={t('rewind', { seconds: REWIND_SECONDS })}
          isDisabled={positionSec === 0}
          onPress={() => seekTo(Math.max(positionSec - REWIND_SECONDS, 0))}
        />
      </View>
      {status === 'failed' && (
        <AppText variant="secondary" color="red" role="alert">
          {t('failed')}
        </AppText>
      )}
    </View>
  );
}
