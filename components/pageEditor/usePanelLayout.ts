import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const WINDOW_HEIGHT_SHARE = 0.4;
// The title row and one input, which leaves room for the selected block above the keyboard.
const TYPING_PANEL_HEIGHT = 176;

export function usePanelLayout(): { panelHeight: number; keyboardHeight: number } {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const restingHeight = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  return { panelHeight: keyboardHeight > 0 ? TYPING_PANEL_HEIGHT : restingHeight, keyboardHeight };
}
