import { isEqual } from 'date-fns/isEqual';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DayMarker, WeekStrip } from '@/components/calendar/WeekStrip';
import { WeekSwitcher } from '@/components/calendar/WeekSwitcher';
import { AppText } from '@/components/common/AppText';
import { Chip, ChipGroup, ToggleChip } from '@/components/common/Chip';
import { RetryNotice } from '@/components/common/RetryNotice';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { DateTimePrompt } from '@/components/form/DateTimePrompt';
import { Field } from '@/components/form/Field';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import type { Slot, SlotList } from '@/services/api/generated';
import type { QueryState } from '@/services/api/queryState';
import { formatDay, formatTime, formatTimeZone, getLocalDay, getZonedInstant } from '@/utils/dates';
import { formatMinuteOfDay, getMinuteOfDay } from '@/utils/timeGrid';

interface StartTimeFieldProps extends FieldBinding<string> {
  day: string;
  onDayChange: (day: string) => void;
  /** The slots in the week of `day`. */
  slotQuery: QueryState<SlotList>;
}

/** Picks one of the open slots, or any other time. The value is an ISO instant, or "" for none. */
export function StartTimeField({
  day,
  onDayChange,
  slotQuery,
  value,
  onChange,
  ...field
}: StartTimeFieldProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'start' });
  const { timeZone } = useWorkspace();
  const today = getLocalDay(useNow(), timeZone);
  const timePrompt = useDisclosure();
  const slots = listSlotsOn(day);
  const isOtherTime = value !== '' && !slots.some((slot) => isEqual(slot.startAt, value));

  function listSlotsOn(slotDay: string): Slot[] {
    return (
      slotQuery.data?.items.filter((slot) => getLocalDay(slot.startAt, timeZone) === slotDay) ?? []
    );
  }

  function describeDay(slotDay: string): DayMarker {
    const count = listSlotsOn(slotDay).length;
    return { dotCount: Math.min(count, 1), description: t('openTimeCount', { count }) };
  }

  function changeDay(nextDay: string): void {
    // Paging and the date picker can name a past day.
    const bookableDay = nextDay < today ? today : nextDay;
    if (bookableDay === day) return;
    onDayChange(bookableDay);
    onChange('');
  }

  return (
    <>
      <View className="-mx-1.5 -mt-1.5 gap-1">
        <WeekSwitcher day={day} onChange={changeDay} />
        <WeekStrip day={day} onChange={changeDay} getMarker={describeDay} disablesPastDays />
      </View>
      <Field
        {...field}
        label={t('openTimes', { day: formatDay(day, 'EEEE, MMM d') })}
        hint={isOtherTime ? t('outsideHours') : formatTimeZone(timeZone)}
      >
        {slots.length === 0 && <SlotPlaceholder query={slotQuery} />}
        <ChipGroup>
          {slots.map(({ startAt }) => (
            <ToggleChip
              key={startAt}
              label={formatTime(startAt, timeZone)}
              isSelected={isEqual(startAt, value)}
              onPress={() => onChange(startAt)}
            />
          ))}
          <Chip
            label={isOtherTime ? formatTime(value, timeZone) : t('other')}
            icon="time-outline"
            variant={isOtherTime ? 'selected' : 'dashed'}
            onPress={timePrompt.onOpen}
          />
        </ChipGroup>
      </Field>
      <DateTimePrompt
        {...timePrompt}
        title={t('other')}
        mode="time"
        value={value ? formatMinuteOfDay(getMinuteOfDay(value, day, timeZone)) : '09:00'}
        onChange={(time) => onChange(getZonedInstant(day, time, timeZone).toISOString())}
      />
    </>
  );
}

function SlotPlaceholder({ query }: { query: QueryState<SlotList> }): ReactNode {
  const { t } = useTranslation('appointments');
  if (query.data) return <AppText variant="secondary">{t('start.none')}</AppText>;
  if (query.error) return <RetryNotice message={t('start.failed')} onRetry={query.refetch} />;
  return (
    <Skeleton>
      <SkeletonBlock className="h-20 w-full" />
    </Skeleton>
  );
}
