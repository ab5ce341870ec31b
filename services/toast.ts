import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export function showToast(content: ToastContent): void {
  // iOS has no live regions.
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.action || content.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
