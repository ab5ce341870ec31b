import type { ComponentType } from 'react';

import type { ColorScheme } from '@/utils/theme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Only the fields in the device's zone matter: the picker edits a wall-clock value. */
  value: Date;
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** A dialog opens on mount and reports one final value. An inline picker reports every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
