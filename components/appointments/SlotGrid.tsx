import { isEqual } from 'date-fns/isEqual';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { FieldBinding } from '@/hooks/useForm';
import { formatTime } from '@/utils/dates';

export function SlotGrid({
  startTimes,
  value,
  onChange,
}: FieldBinding<string> & { startTimes: string[] }): ReactNode {
  const { timeZone } = useWorkspace();
  return (
    <View role="radiogroup" className="-mx-1 -mb-1.5 flex-row flex-wrap">
      {startTimes.map((startAt) => {
        const isSelected = isEqual(startAt, value);
        return (
          <Touchable
            key={startAt}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(startAt)}
            className="min-w-[33.3%] p-1"
          >
            <View
              className={`min-h-10 items-center justify-center rounded-input border px-2 ${isSelected ? 'border-accent bg-accent' : 'border-border bg-card'}`}
            >
              <AppText variant="label" color={isSelected ? 'on-accent' : 'primary'}>
                {formatTime(startAt, timeZone)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
