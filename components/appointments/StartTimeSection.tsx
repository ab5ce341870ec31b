import { isEqual } from 'date-fns/isEqual';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DayMarker, WeekStrip } from '@/components/calendar/WeekStrip';
import { WeekSwitcher } from '@/components/calendar/WeekSwitcher';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { RetryNotice } from '@/components/common/RetryNotice';
import { Section } from '@/components/common/Section';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { DateTimePrompt } from '@/components/form/DateTimePrompt';
import { Field } from '@/components/form/Field';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNow } from '@/hooks/useNow';
import type { SlotList } from '@/services/api/generated';
import type { QueryState } from '@/services/api/queryState';
import { formatDay, formatTime, formatTimeZone, getLocalDay, getZonedInstant } from '@/utils/dates';
import { groupSlotsByDay } from '@/utils/slots';
import { formatMinuteOfDay, getMinuteOfDay } from '@/utils/timeGrid';
import { getMonday } from '@/utils/weeks';

import { SlotGrid } from './SlotGrid';

interface StartTimeSectionProps extends FieldBinding<string> {
  title: string;
  day: string;
  onDayChange: (day: string) => void;
  /** The slots in getSlotRange(day). */
  slotQuery: QueryState<SlotList>;
}

/** Picks one of the open slots, or any other time. The value is an ISO instant, or "" for none. */
export function StartTimeSection({
  title,
  day,
  onDayChange,
  slotQuery,
  value,
  onChange,
  ...field
}: StartTimeSectionProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'start' });
  const { timeZone } = useWorkspace();
  const today = getLocalDay(useNow(), timeZone);
  const timePrompt = useDisclosure();
  // On a narrow screen, seven 44-point days fit only without the gutter.
  const panelShape = useIsNarrowScreen() ? '-mx-4 border-y' : 'rounded-card border';
  const slots = slotQuery.data?.items;
  const openDays = useMemo(() => groupSlotsByDay(slots ?? [], timeZone), [slots, timeZone]);
  const startTimes = listStartTimes(day);
  const nextOpenDay = openDays.find((openDay) => openDay.day > day)?.day;
  const isOtherTime = value !== '' && !startTimes.some((startAt) => isEqual(startAt, value));

  function listStartTimes(slotDay: string): string[] {
    return openDays.find((openDay) => openDay.day === slotDay)?.startTimes ?? [];
  }

  function describeDay(slotDay: string): DayMarker {
    const count = listStartTimes(slotDay).length;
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
    <Section title={title}>
      <View className={`gap-2 overflow-hidden border-border bg-card px-1.5 pt-2 ${panelShape}`}>
        <WeekSwitcher
          day={day}
          onChange={changeDay}
          subtitle={formatTimeZone(timeZone)}
          isFirstWeek={getMonday(day) <= today}
        />
        <WeekStrip day={day} onChange={changeDay} getMarker={describeDay} disablesPastDays />
        <Field
          {...field}
          label={t(slots && startTimes.length === 0 ? 'noOpenTimes' : 'openTimes', {
            day: formatDay(day, 'EEEE, MMM d'),
          })}
          hint={slots && isOtherTime ? t('outsideHours') : undefined}
          className="px-2.5 pb-3 pt-1"
        >
          {!slots && <SlotPlaceholder query={slotQuery} />}
          {startTimes.length > 0 && (
            <SlotGrid startTimes={startTimes} value={value} onChange={onChange} />
          )}
          <ChipGroup>
            {startTimes.length === 0 && nextOpenDay !== undefined && (
              <Chip
                label={t('nextOpenDay', { day: formatDay(nextOpenDay, 'EEE, MMM d') })}
                trailingIcon="arrow-forward"
                variant="tinted"
                onPress={() => changeDay(nextOpenDay)}
              />
            )}
            <Chip
              label={isOtherTime ? formatTime(value, timeZone) : t('other')}
              icon="time-outline"
              variant={isOtherTime ? 'selected' : 'dashed'}
              onPress={timePrompt.onOpen}
            />
          </ChipGroup>
        </Field>
      </View>
      <DateTimePrompt
        {...timePrompt}
        title={t('other')}
        mode="time"
        value={value ? formatMinuteOfDay(getMinuteOfDay(value, day, timeZone)) : '09:00'}
        onChange={(time) => onChange(getZonedInstant(day, time, timeZone).toISOString())}
      />
    </Section>
  );
}

function SlotPlaceholder({ query }: { query: QueryState<SlotList> }): ReactNode {
  const { t } = useTranslation('appointments');
  if (query.error) return <RetryNotice message={t('start.failed')} onRetry={query.refetch} />;
  return (
    <Skeleton>
      <SkeletonBlock className="h-24 w-full" />
    </Skeleton>
  );
}
