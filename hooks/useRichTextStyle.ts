import { useMemo } from 'react';
import type { HtmlStyle } from 'react-native-enriched-html';

import { useColors } from '@/context/ThemeContext';
import { TEXT_STYLES } from '@/utils/theme';

/** The `htmlStyle` of an EnrichedTextInput or an EnrichedText. */
export function useRichTextStyle(): HtmlStyle {
  const colors = useColors();
  return useMemo(
    () => ({
      h1: { fontSize: TEXT_STYLES.title.fontSize, bold: true },
      h2: { fontSize: TEXT_STYLES.heading.fontSize, bold: true },
      h3: { fontSize: TEXT_STYLES.section.fontSize, bold: true },
      a: { color: colors.blue },
      ul: { bulletColor: colors.secondary, bulletSize: 5, marginLeft: 8, gapWidth: 10 },
      ol: { markerColor: colors.secondary, marginLeft: 8, gapWidth: 8 },
      blockquote: { borderColor: colors.outline, color: colors.secondary },
    }),
    [colors],
  );
}
