import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OnChangeStateEvent } from 'react-native-enriched-html';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { ColorName } from '@/utils/theme';

const TEXT_FORMATS = ['bold', 'italic', 'h2', 'unorderedList', 'orderedList', 'link'] as const;

export type TextFormat = (typeof TEXT_FORMATS)[number];

interface RichTextToolbarProps {
  formatState?: OnChangeStateEvent;
  onPress: (format: TextFormat) => void;
}

export function RichTextToolbar({ formatState, onPress }: RichTextToolbarProps): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'richText' });
  return (
    <View
      role="toolbar"
      aria-label={t('toolbar')}
      className="flex-row flex-wrap border-b border-border px-1"
    >
      {TEXT_FORMATS.map((format) => {
        const { isActive = false, isBlocking = false } = formatState?.[format] ?? {};
        return (
          <Touchable
            key={format}
            aria-label={t(`formats.${format}`)}
            {...(format !== 'link' && { role: 'checkbox', 'aria-checked': isActive })}
            disabled={isBlocking}
            onPress={() => onPress(format)}
            className={`h-11 w-11 p-1 ${isBlocking ? 'opacity-40' : ''}`}
          >
            <View
              className={`grow items-center justify-center rounded-badge ${isActive ? 'bg-blue-tint' : 'bg-card'}`}
            >
              <FormatSymbol format={format} color={isActive ? 'blue' : 'secondary'} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Ionicons has no symbols for text styles, so those are letters. */
function FormatSymbol({ format, color }: { format: TextFormat; color: ColorName }): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'richText.symbols' });
  if (format === 'link') return <Icon name="link" color={color} />;
  if (format === 'unorderedList') return <Icon name="list" color={color} />;
  const isItalic = format === 'italic';
  return (
    <AppText
      variant={isItalic ? 'body' : 'section'}
      color={color}
      allowFontScaling={false}
      style={{ fontSize: 17, fontStyle: isItalic ? 'italic' : 'normal' }}
    >
      {t(format)}
    </AppText>
  );
}
