import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { measureSmsLength } from '@/utils/smsLength';

export function SmsCounter({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'composer' });
  const { characterCount, segmentCount, ucs2Character } = measureSmsLength(text);
  return (
    <View className="max-w-full flex-row flex-wrap justify-end gap-x-2">
      <AppText variant="caption">{t('characters', { count: characterCount })}</AppText>
      <AppText variant="badge" color={segmentCount > 1 ? 'amber' : 'muted'}>
        {t('segments', { count: segmentCount })}
      </AppText>
      {ucs2Character && segmentCount > 1 && (
        <AppText variant="caption" className="w-full text-right">
          {t('ucs2', { character: ucs2Character })}
        </AppText>
      )}
    </View>
  );
}
