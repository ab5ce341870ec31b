import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { useAdapters } from '@/context/AdaptersContext';
import { useAppearance } from '@/context/ThemeContext';
import { DAY_PATTERN } from '@/utils/dates';

export interface DateTimePromptProps extends SheetControl {
  title: string;
  mode: 'date' | 'time';
  /** "yyyy-MM-dd" for a date and "HH:mm" for a time. Null starts at the current one. */
  value: string | null;
  onChange: (value: string) => void;
}

/** Asks for a date or a time with the platform's own picker. */
export function DateTimePrompt(props: DateTimePromptProps): ReactNode {
  const { dateTimePicker } = useAdapters();
  if (dateTimePicker.presentation === 'dialog') return props.isOpen && <PickerContent {...props} />;
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <PickerContent {...props} />
    </Sheet>
  );
}

function PickerContent({ mode, value, onChange, onClose }: DateTimePromptProps): ReactNode {
  const { t } = useTranslation();
  const { Picker, presentation } = useAdapters().dateTimePicker;
  const { colorScheme } = useAppearance();
  const [draft, setDraft] = useState(() => parseValue(mode, value));
  const pickerProps = { mode, value: draft, colorScheme, onDismiss: onClose };

  function confirmValue(date: Date): void {
    onClose();
    onChange(format(date, mode === 'date' ? DAY_PATTERN : 'HH:mm'));
  }

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={confirmValue} />;
  return (
    <>
      <View className="items-center">
        <Picker {...pickerProps} onChange={setDraft} />
      </View>
      <Button label={t('actions.done')} onPress={() => confirmValue(draft)} />
    </>
  );
}

function parseValue(mode: DateTimePromptProps['mode'], value: string | null): Date {
  if (!value) return new Date();
  return parseISO(mode === 'date' ? value : `2000-01-01T${value}`);
}
