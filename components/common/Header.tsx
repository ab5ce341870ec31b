import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { ColorScope } from '@/context/ThemeContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { closeScreen } from '@/services/navigation';
import { getLineLimit, preventBreaksInParts } from '@/utils/lineBreaks';
import { HEADER_COLORS, type TextVariant } from '@/utils/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The header does not scroll, so its title grows less than the content's text.
const MAX_TITLE_FONT_SCALE = 1.2;

interface HeaderProps extends PropsWithChildren {
  title?: string;
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Usually IconButtons with the `outlined` or `primary` variant. */
  actions?: ReactNode;
}

/** The navy surface at the top of every screen. Its children get HEADER_COLORS. */
export function HeaderSurface({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ColorScope colors={HEADER_COLORS} className="overflow-hidden">
        <View
          className="gap-3 bg-header px-4 pb-3.5"
          style={{ paddingTop: Math.max(insets.top, 8) + 4 }}
        >
          <View className="absolute inset-0 overflow-hidden">
            <View className="absolute -right-14 -top-16 h-52 w-52 rounded-full bg-header-circle" />
          </View>
          {children}
        </View>
      </ColorScope>
      <OfflineBanner />
    </>
  );
}

/** The header of a screen that has no back button. `children` go below the title. */
export function TabHeader({ children, ...props }: HeaderProps): ReactNode {
  return (
    <HeaderSurface>
      <TitleRow {...props} titleVariant={useIsNarrowScreen() ? 'compactTitle' : 'title'} />
      {children}
    </HeaderSurface>
  );
}

/** The header of a pushed screen. */
export function StackHeader({
  children,
  onBack,
  ...props
}: HeaderProps & { onBack?: () => void }): ReactNode {
  const isCrowded = useIsNarrowScreen() && Boolean(props.actions);
  return (
    <HeaderSurface>
      <TitleRow
        {...props}
        titleVariant={isCrowded ? 'section' : 'heading'}
        leading={<BackButton onPress={onBack} />}
      />
      {children}
    </HeaderSurface>
  );
}

export function BackButton({ onPress = closeScreen }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton icon="arrow-back" label={t('actions.back')} variant="outlined" onPress={onPress} />
  );
}

interface TitleRowProps extends Omit<HeaderProps, 'children'> {
  titleVariant: TextVariant;
  leading?: ReactNode;
}

function TitleRow({
  title,
  titleVariant,
  maxTitleLineCount = 2,
  subtitle,
  leading,
  actions,
}: TitleRowProps): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        {title ? (
          <AppText
            variant={titleVariant}
            role="heading"
            numberOfLines={getLineLimit(title, maxTitleLineCount)}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2}>
            {preventBreaksInParts(subtitle)}
          </AppText>
        ) : null}
      </View>
      {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
    </View>
  );
}
