import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/services/device/dateTimePicker';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' } as const;

function SystemPicker({
  mode,
  value,
  colorScheme,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  // A new callback reopens Android's dialog at `value`, which discards the user's selection.
  const callbacks = useRef({ onChange, onDismiss });
  useLayoutEffect(() => {
    callbacks.current = { onChange, onDismiss };
  });
  const handleChange = useCallback(
    (_event: unknown, date: Date) => callbacks.current.onChange(date),
    [],
  );
  const handleDismiss = useCallback(() => callbacks.current.onDismiss(), []);

  return (
    <SystemDateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? IOS_DISPLAY_BY_MODE[mode] : 'default'}
      themeVariant={colorScheme}
      onValueChange={handleChange}
      onDismiss={handleDismiss}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker: SystemPicker,
};
