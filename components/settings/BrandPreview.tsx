import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PAGE_FONT_ASSETS, PAGE_FONTS } from '@/components/pageEditor/pageFonts';
import type { BrandResponse, FontPair } from '@/services/api/generated';
import { getBrandPaletteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { HEX_COLOR_PATTERN } from '@/utils/brandColors';
import { RADII } from '@/utils/theme';

interface BrandPreviewProps {
  brand: BrandResponse;
  logoUrl: string | null;
  color: string;
  fontPair: FontPair;
}

export function BrandPreview({ brand, logoUrl, color, fontPair }: BrandPreviewProps): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'brand' });
  const [areFontsLoaded] = useFonts(PAGE_FONT_ASSETS);
  const fonts = PAGE_FONTS[areFontsLoaded ? fontPair : 'modern'];
  const { data: palette = brand.palette } = useQuery({
    ...getBrandPaletteOptions({ query: { color } }),
    enabled: HEX_COLOR_PATTERN.test(color),
    placeholderData: keepPreviousData,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('preview')}
      className="mt-1 gap-2 rounded-card border p-4"
      style={{ backgroundColor: palette.page, borderColor: palette.border }}
    >
      <View className="flex-row items-center gap-2.5">
        {logoUrl ? (
          <Image
            source={logoUrl}
            accessibilityLabel=""
            contentFit="contain"
            style={{ width: 36, height: 36, borderRadius: RADII.badge }}
          />
        ) : (
          <View
            className="h-9 w-9 items-center justify-center rounded-full"
            style={{ backgroundColor: palette.accent }}
          >
            <AppText style={{ color: palette.onAccent, fontFamily: fonts.heading }}>
              {[...brand.name][0]}
            </AppText>
          </View>
        )}
        <AppText variant="row" numberOfLines={1} className="flex-1" style={{ color: palette.text }}>
          {brand.name}
        </AppText>
      </View>
      <AppText
        variant="title"
        style={{ color: palette.text, fontFamily: fonts.heading, letterSpacing: 0 }}
      >
        {t('previewHeading')}
      </AppText>
      <AppText style={{ color: palette.mutedText, fontFamily: fonts.body }}>
        {t('previewText')}
      </AppText>
      <View
        className="mt-1 items-center rounded-button py-3"
        style={{ backgroundColor: palette.accent }}
      >
        <AppText variant="row" style={{ color: palette.onAccent }}>
          {t('previewButton')}
        </AppText>
      </View>
    </View>
  );
}
