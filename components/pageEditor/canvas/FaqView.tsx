import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FaqPropsOutput } from '@/services/api/generated';

import { useBlockAppearance } from './canvasContexts';
import { CanvasIcon, useCardStyle } from './CanvasShapes';
import { CanvasText, DetailText } from './CanvasText';

/** Every answer is expanded, so that it is visible while it is edited. */
export function FaqView({ items, layout }: FaqPropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const { colors } = useBlockAppearance();
  const cardStyle = useCardStyle(17);
  const ruledStyle = {
    paddingTop: 16,
    paddingBottom: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  };
  return (
    <View className="w-full gap-2">
      {items.map(({ question, answer }, index) => (
        <View key={index} className="gap-2.5" style={layout === 'cards' ? cardStyle : ruledStyle}>
          <View className="flex-row items-center gap-4">
            <CanvasText font="strong" align="left" style={{ flex: 1 }}>
              {question || t('prompts.question')}
            </CanvasText>
            <CanvasIcon name="chevron-up" />
          </View>
          <DetailText text={answer} />
        </View>
      ))}
    </View>
  );
}
