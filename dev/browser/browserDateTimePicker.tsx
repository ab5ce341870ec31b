import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '@/services/device/dateTimePicker';
import { DAY_PATTERN } from '@/utils/dates';
import { FONTS, RADII } from '@/utils/theme';

const PATTERN_BY_MODE = { date: DAY_PATTERN, time: 'HH:mm' };

function InputPicker({ mode, value, colorScheme, onChange }: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={format(value, PATTERN_BY_MODE[mode])}
      onChange={({ target }) =>
        target.value && onChange(parse(target.value, PATTERN_BY_MODE[mode], value))
      }
      style={{
        colorScheme,
        padding: 12,
        borderRadius: RADII.input,
        color: 'fieldtext',
        fontFamily: FONTS.semibold,
        fontSize: 24,
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Picker: InputPicker,
};
