import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Lora_500Medium } from '@expo-google-fonts/lora/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';

import type { FontPair } from '@/services/api/generated';
import { FONTS } from '@/utils/theme';

export const PAGE_FONT_ASSETS = {
  Fraunces_600SemiBold,
  Lora_500Medium,
  Nunito_800ExtraBold,
  PlayfairDisplay_600SemiBold,
  SpaceGrotesk_700Bold,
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
