import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useAppearance, useColors } from '@/context/ThemeContext';
import { TEXT_STYLES } from '@/utils/theme';

import { MAX_FONT_SCALE } from './AppText';

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed, unframed input that fills its row. Inside a sheet, it lifts the sheet above the keyboard. */
export function AppTextInput({ style, ...props }: AppTextInputProps): ReactNode {
  const colors = useColors();
  const { colorScheme } = useAppearance();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as ComponentType<AppTextInputProps>;
  // No lineHeight: on iOS it moves the text of a single-line input off center.
  const { fontFamily, fontSize } = TEXT_STYLES.body;
  return (
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ flex: 1, minWidth: 0, fontFamily, fontSize, color: colors.primary }, style]}
      {...props}
    />
  );
}
