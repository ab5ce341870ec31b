import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { DateTimePrompt } from '@/components/form/DateTimePrompt';
import { useDisclosure } from '@/hooks/useDisclosure';
import { shiftDay } from '@/utils/dates';
import { DAYS_PER_WEEK, formatWeek } from '@/utils/weeks';

interface WeekSwitcherProps {
  day: string;
  onChange: (day: string) => void;
  subtitle?: string;
  isFirstWeek?: boolean;
}

/** Steps by a week. Its title opens a date picker. */
export function WeekSwitcher({
  day,
  onChange,
  subtitle,
  isFirstWeek,
}: WeekSwitcherProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'calendar' });
  const datePrompt = useDisclosure();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={t('previousWeek')}
        isDisabled={isFirstWeek}
        onPress={() => onChange(shiftDay(day, -DAYS_PER_WEEK))}
      />
      <Touchable
        accessibilityHint={t('goToDate')}
        onPress={datePrompt.onOpen}
        className="min-h-11 flex-1 items-center justify-center"
      >
        <AppText variant="heading">{formatWeek(day)}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('nextWeek')}
        onPress={() => onChange(shiftDay(day, DAYS_PER_WEEK))}
      />
      <DateTimePrompt
        {...datePrompt}
        title={t('goToDate')}
        mode="date"
        value={day}
        onChange={onChange}
      />
    </View>
  );
}
