import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { ColorScope } from '@/context/ThemeContext';
import { closeScreen } from '@/services/navigation';
import { HEADER_COLORS } from '@/utils/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps extends PropsWithChildren {
  title?: string;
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
          <View className="absolute -right-14 -top-16 h-52 w-52 rounded-full bg-header-circle" />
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
      <TitleRow {...props} titleVariant="title" />
      {children}
    </HeaderSurface>
  );
}

/** The header of a pushed screen. */
export function StackHeader({
  children,
  onBack = closeScreen,
  ...props
}: HeaderProps & { onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderSurface>
      <TitleRow
        {...props}
        titleVariant="heading"
        leading={
          <IconButton
            icon="arrow-back"
            label={t('actions.back')}
            variant="outlined"
            onPress={onBack}
          />
        }
      />
      {children}
    </HeaderSurface>
  );
}

interface TitleRowProps extends Omit<HeaderProps, 'children'> {
  titleVariant: 'title' | 'heading';
  leading?: ReactNode;
}

function TitleRow({ title, titleVariant, subtitle, leading, actions }: TitleRowProps): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        {title ? (
          <AppText
            variant={titleVariant}
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.8}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
    </View>
  );
}
