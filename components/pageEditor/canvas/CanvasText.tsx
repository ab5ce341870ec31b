import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { PAGE_FONTS } from '@/components/pageEditor/pageFonts';
import type { SurfaceColors } from '@/services/api/generated';
import { FONTS } from '@/utils/theme';

import { useBlockAppearance } from './canvasContexts';

const EMPHASIS_PATTERN = /\*([^*\s](?:[^*\n]*[^*\s])?)\*/;

interface CanvasTextProps extends TextProps {
  font?: 'heading' | 'body' | 'strong';
  size?: number;
  color?: keyof SurfaceColors;
  /** Defaults to the alignment of the block. */
  align?: TextStyle['textAlign'];
}

/** Text at the size that it has on the published page, whatever the system's text size. */
export function CanvasText({
  font = 'body',
  size = 16,
  color = 'text',
  align,
  style,
  ...props
}: CanvasTextProps): ReactNode {
  const { colors, fontPair, alignment } = useBlockAppearance();
  const isHeading = font === 'heading';
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: font === 'strong' ? FONTS.semibold : PAGE_FONTS[fontPair][font],
    fontSize: size,
    lineHeight: Math.round(size * (isHeading ? 1.16 : 1.5)),
    letterSpacing: size * (isHeading ? -0.025 : -0.008),
    textAlign: align ?? alignment,
  };
  return <Text allowFontScaling={false} style={[textStyle, style]} {...props} />;
}

/** Applies `style` to the words between two asterisks. */
export function Emphasis({
  text,
  style = { fontFamily: FONTS.bold },
}: {
  text: string;
  style?: TextStyle;
}): ReactNode {
  return text.split(EMPHASIS_PATTERN).map((part, index) =>
    index % 2 ? (
      <Text key={index} style={style}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

export function Eyebrow({ text }: { text: string }): ReactNode {
  if (!text) return null;
  return (
    <CanvasText
      font="strong"
      size={12.5}
      color="accent"
      style={{ marginBottom: 10, letterSpacing: 1.5, textTransform: 'uppercase' }}
    >
      {text}
    </CanvasText>
  );
}

export function CanvasNote({
  text,
  align,
}: Pick<CanvasTextProps, 'align'> & { text: string }): ReactNode {
  if (!text) return null;
  return (
    <CanvasText size={13.5} color="muted" align={align} style={{ marginTop: 10 }}>
      {text}
    </CanvasText>
  );
}

export function DetailText({ text }: { text: string }): ReactNode {
  if (!text) return null;
  return (
    <CanvasText size={15} color="muted" align="left">
      <Emphasis text={text} />
    </CanvasText>
  );
}
