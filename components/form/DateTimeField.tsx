import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDay, formatWallTime } from '@/utils/dates';

import { DateTimePrompt, type DateTimePromptProps } from './DateTimePrompt';
import type { FieldProps } from './Field';
import { PressableField } from './PressableField';

interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimePromptProps, 'mode' | 'value' | 'onChange'> {
  onClear?: () => void;
}

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const prompt = useDisclosure();
  const isDate = mode === 'date';
  return (
    <>
      <PressableField
        {...field}
        icon={isDate ? 'calendar-outline' : undefined}
        text={value && (isDate ? formatDay(value) : formatWallTime(value))}
        placeholder={t(isDate ? 'form.chooseDate' : 'form.chooseTime')}
        onPress={prompt.onOpen}
      />
      <DateTimePrompt
        {...prompt}
        title={field.label}
        mode={mode}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
