import { TextInput } from 'react-native';

export function installBrowserPolyfills(): void {
  // BottomSheetTextInput calls this on blur, and react-native-web does not have it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // A phone draws no focus ring: fields show focus with their own border.
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}
