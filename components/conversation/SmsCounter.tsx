import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { measureSmsLength } from '@/utils/smsLength';

export function SmsCounter({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'composer' });
  const isNarrow = useIsNarrowScreen();
  const { characterCount, segmentCount, ucs2Character } = measureSmsLength(text);
  return (
    <View className="max-w-full items-end">
      <View className={isNarrow ? 'items-end' : 'flex-row flex-wrap justify-end gap-x-1'}>
        <AppText variant="caption">{t('characters', { count: characterCount })}</AppText>
        {!isNarrow && <AppText variant="caption">·</AppText>}
        <AppText variant="badge" color={segmentCount > 1 ? 'amber' : 'muted'}>
          {t('segments', { count: segmentCount })}
        </AppText>
      </View>
      {ucs2Character && segmentCount > 1 && (
        <AppText variant="caption" className="text-right">
          {t('ucs2', { character: ucs2Character })}
        </AppText>
      )}
    </View>
  );
}
