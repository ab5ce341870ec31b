import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import type { TestimonialPropsOutput } from '@/services/api/generated';

import { FLEX_ALIGNMENTS, useBlockAppearance } from './canvasContexts';
import { CanvasIcon, CanvasMarker, useCardStyle } from './CanvasShapes';
import { CanvasText, DetailText } from './CanvasText';
import { CoverImage } from './MediaViews';

export function TestimonialView({
  quote,
  name,
  role,
  photoUrl,
  hasStars,
  layout,
  isSample,
}: TestimonialPropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const { colors, alignment } = useBlockAppearance();
  const layoutStyles = {
    card: useCardStyle(),
    quote: {},
    bar: { paddingLeft: 20, borderLeftWidth: 3, borderColor: colors.accent },
  };
  const isLarge = layout === 'quote';
  return (
    <View
      className="w-full gap-3.5"
      style={{ ...layoutStyles[layout], alignItems: FLEX_ALIGNMENTS[alignment] }}
    >
      {isSample && <Badge label={t('canvas.sample')} tone="amber" icon="create-outline" />}
      {hasStars && (
        <View className="flex-row gap-0.5">
          {[0, 1, 2, 3, 4].map((index) => (
            <CanvasIcon key={index} name="star" size={15} />
          ))}
        </View>
      )}
      <CanvasText
        font={isLarge ? 'heading' : 'body'}
        size={isLarge ? 23 : 17}
        style={isLarge && { lineHeight: 30 }}
      >
        “{quote || t('prompts.testimonial')}”
      </CanvasText>
      {name ? (
        <View className="max-w-full flex-row items-center gap-3">
          <View className="overflow-hidden rounded-full">
            <CanvasMarker size={40} text={[...name][0]?.toUpperCase()} />
            <CoverImage url={photoUrl} />
          </View>
          <View className="shrink">
            <CanvasText font="strong" size={15} align="left">
              {name}
            </CanvasText>
            <DetailText text={role} />
          </View>
        </View>
      ) : null}
    </View>
  );
}
