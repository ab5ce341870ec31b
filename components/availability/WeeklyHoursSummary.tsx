import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { formatWeekday, groupOpenDays, type HoursRange } from '@/utils/weeklyHours';

export function WeeklyHoursSummary({ hours }: { hours: HoursRange[] }): ReactNode {
  const { t } = useTranslation('availability');
  return (
    <View className="gap-2 px-3.5 py-3">
      {hours.length === 0 && (
        <AppText variant="secondary" color="amber">
          {t('hours.none')}
        </AppText>
      )}
      {groupOpenDays(hours).map(({ firstDay, lastDay, rangeLabels }) => (
        <View key={firstDay} className="flex-row justify-between gap-3">
          <AppText color="secondary">
            {firstDay === lastDay
              ? formatWeekday(firstDay)
              : `${formatWeekday(firstDay, 'EEE')} – ${formatWeekday(lastDay, 'EEE')}`}
          </AppText>
          <AppText className="shrink text-right">{rangeLabels.join('\n')}</AppText>
        </View>
      ))}
    </View>
  );
}
