import type { FontPair } from '@/services/api/generated';
import { FONTS } from '@/utils/theme';

export const PAGE_FONT_ASSETS = {
  Fraunces_600SemiBold: require('@/assets/fonts/Fraunces_600SemiBold.ttf'),
  Lora_500Medium: require('@expo-google-fonts/lora/500Medium/Lora_500Medium.ttf'),
  Nunito_800ExtraBold: require('@/assets/fonts/Nunito_800ExtraBold.ttf'),
  PlayfairDisplay_600SemiBold: require('@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf'),
  SpaceGrotesk_700Bold: require('@/assets/fonts/SpaceGrotesk_700Bold.ttf'),
};

/** The app ships one weight of each family, so Inter replaces Nunito in body text. */
export const PAGE_FONTS: Record<FontPair, { heading: string; body: string }> = {
  modern: { heading: FONTS.extrabold, body: FONTS.medium },
  warm: { heading: 'Fraunces_600SemiBold', body: FONTS.medium },
  classic: { heading: 'Lora_500Medium', body: FONTS.medium },
  elegant: { heading: 'PlayfairDisplay_600SemiBold', body: 'Lora_500Medium' },
  bold: { heading: 'SpaceGrotesk_700Bold', body: FONTS.medium },
  friendly: { heading: 'Nunito_800ExtraBold', body: FONTS.medium },
};
