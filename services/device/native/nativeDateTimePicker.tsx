import SystemDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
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
  return (
    <SystemDateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? IOS_DISPLAY_BY_MODE[mode] : 'default'}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker: SystemPicker,
};
