import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { TAB_BAR_HEIGHT, useBottomInset } from '@/components/common/tabBarLayout';
import { ColorScope } from '@/context/ThemeContext';
import { hideToast, type ToastContent } from '@/services/toast';
import { HEADER_COLORS } from '@/utils/theme';

const CONFIG: ToastConfig = {
  app: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactNode {
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0"
      style={{ bottom: keyboardHeight }}
    >
      <Toast
        config={CONFIG}
        type="app"
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={useBottomInset() + TAB_BAR_HEIGHT + 12}
      />
    </View>
  );
}

function ToastCard({ message, isError = false, action }: ToastContent): ReactNode {
  return (
    <ColorScope colors={HEADER_COLORS} className="w-full px-4">
      <View
        role="alert"
        className="min-h-12 flex-row items-center gap-2.5 rounded-card border border-border bg-header pl-3.5"
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'red' : 'green'}
        />
        <AppText className="flex-1 py-3 pr-3">{message}</AppText>
        {action && (
          <Button
            label={action.label}
            variant="link"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </ColorScope>
  );
}
