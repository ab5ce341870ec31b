import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { HeadingPropsOutput, TextPropsOutput } from '@/services/api/generated';

import { PAGE_GUTTER, useBlockAppearance } from './canvasContexts';
import { useCardStyle } from './CanvasShapes';
import { CanvasText, Emphasis, Eyebrow } from './CanvasText';

const HEADING_SIZES = { small: 22, medium: 28, large: 36, huge: 44 };
const PARAGRAPH_SIZES = { small: 14, medium: 16, large: 18.5 };
// The average width of a heading character as a share of the font size, as in heading.css.
const CHARACTER_WIDTH_RATIO = 0.56;

export function HeadingView({ text, eyebrow, size, color }: HeadingPropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const { colors } = useBlockAppearance();
  const lineWidth = useWindowDimensions().width - 2 * PAGE_GUTTER;
  const wordLengths = text.split(/[\s*-]/).map((word) => word.length);
  const maxUnbrokenSize = lineWidth / (Math.max(...wordLengths, 1) * CHARACTER_WIDTH_RATIO);
  return (
    <>
      <Eyebrow text={eyebrow} />
      <CanvasText
        font="heading"
        size={Math.min(HEADING_SIZES[size], maxUnbrokenSize)}
        color={color}
        style={{ width: '100%', opacity: text ? 1 : 0.5 }}
      >
        <Emphasis text={text || t('prompts.heading')} style={{ color: colors.accent }} />
      </CanvasText>
    </>
  );
}

export function ParagraphView({ text, size, color, layout }: TextPropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const { colors, cardRadius, buttonRadius } = useBlockAppearance();
  const containerStyles: Record<typeof layout, ViewStyle> = {
    plain: { width: '100%' },
    callout: {
      width: '100%',
      padding: 19,
      borderLeftWidth: 4,
      borderColor: colors.accent,
      borderTopRightRadius: cardRadius,
      borderBottomRightRadius: cardRadius,
      backgroundColor: colors.card,
    },
    badge: {
      ...useCardStyle(6),
      maxWidth: '100%',
      paddingHorizontal: 14,
      borderRadius: Math.min(buttonRadius, 20),
    },
  };
  return (
    <View style={containerStyles[layout]}>
      <CanvasText
        font={layout === 'badge' ? 'strong' : 'body'}
        size={PARAGRAPH_SIZES[size]}
        color={color}
      >
        <Emphasis text={text || t('prompts.text')} />
      </CanvasText>
    </View>
  );
}
