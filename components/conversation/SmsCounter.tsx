import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { measureSmsLength } from '@/utils/smsLength';

export function SmsCounter({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'composer' });
  const { characterCount, segmentCount, ucs2Character } = measureSmsLength(text);
  return (
    <>
      <AppText variant="caption" className="text-right">
        {t('characters', { count: characterCount })} ·{' '}
        <AppText variant="badge" color={segmentCount > 1 ? 'amber' : 'muted'}>
          {t('segments', { count: segmentCount })}
        </AppText>
      </AppText>
      {ucs2Character && segmentCount > 1 && (
        <AppText variant="caption" className="text-right">
          {t('ucs2', { character: ucs2Character })}
        </AppText>
      )}
    </>
  );
}
