import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@/hooks/useNow';
import type { CountdownPropsOutput } from '@/services/api/generated';

import { useBlockAppearance } from './canvasContexts';
import { CanvasText, Eyebrow } from './CanvasText';

export function CountdownView({
  endsAt,
  label,
  expiredText,
  layout,
}: CountdownPropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const { colors, cardRadius } = useBlockAppearance();
  const now = useNow(1000);
  const seconds = differenceInSeconds(endsAt ?? now, now);
  if (seconds <= 0)
    return (
      <CanvasText font="heading" size={22}>
        {expiredText || t('prompts.countdown')}
      </CanvasText>
    );
  const units = [
    ['days', seconds / 86_400],
    ['hours', (seconds / 3600) % 24],
    ['minutes', (seconds / 60) % 60],
    ['seconds', seconds % 60],
  ] as const;
  const hasTiles = layout === 'tiles';
  const tileStyle = {
    paddingVertical: 11,
    borderRadius: Math.min(cardRadius, 14),
    backgroundColor: colors.card,
  };
  return (
    <>
      <Eyebrow text={label} />
      <View className="w-full flex-row gap-2">
        {units.map(([unit, value]) => (
          <View key={unit} className="flex-1 items-center" style={hasTiles && tileStyle}>
            <CanvasText
              font="heading"
              size={hasTiles ? 28 : 38}
              color={hasTiles ? 'text' : 'accent'}
            >
              {String(Math.floor(value)).padStart(2, '0')}
            </CanvasText>
            <CanvasText size={13} color="muted">
              {t(`canvas.${unit}`)}
            </CanvasText>
          </View>
        ))}
      </View>
    </>
  );
}
