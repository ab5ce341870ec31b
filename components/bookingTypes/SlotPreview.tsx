import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FilterChips } from '@/components/common/FilterChips';
import { Notice } from '@/components/common/Notice';
import { RetryNotice } from '@/components/common/RetryNotice';
import { Section } from '@/components/common/Section';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { useWorkspace } from '@/context/WorkspaceContext';
import { type BookingSchedule, useSlotPreview } from '@/hooks/useSlotPreview';
import { getErrorMessage } from '@/services/api/errors';
import { formatDay, formatTime } from '@/utils/dates';
import type { OpenDay } from '@/utils/slots';

interface SlotPreviewProps {
  schedule: BookingSchedule;
  bookingTypeId?: string;
}

export function SlotPreview({ schedule, bookingTypeId }: SlotPreviewProps): ReactNode {
  const { t } = useTranslation('availability');
  const query = useSlotPreview(schedule, bookingTypeId);
  return (
    <Section title={t('preview.title')}>
      {query.isPending && (
        <Skeleton>
          <SkeletonRows rowCount={1} />
        </Skeleton>
      )}
      {query.isLoadingError && (
        <RetryNotice message={getErrorMessage(query.error)} onRetry={query.refetch} />
      )}
      {query.data && <PreviewDays days={query.data} />}
    </Section>
  );
}

function PreviewDays({ days }: { days: OpenDay[] }): ReactNode {
  const { t } = useTranslation('availability');
  const { timeZone } = useWorkspace();
  const [selectedDay, setSelectedDay] = useState<string>();
  const shown = days.find(({ day }) => day === selectedDay) ?? days[0];
  if (!shown) return <Notice tone="amber" icon="time-outline" message={t('preview.empty')} />;
  return (
    <Card>
      <FilterChips
        values={days.map(({ day }) => day)}
        value={shown.day}
        onChange={setSelectedDay}
        getLabel={(day) => formatDay(day, 'EEE, MMM d')}
      />
      <View className="flex-row flex-wrap px-3 pb-2.5 pt-1">
        {shown.startTimes.map((startAt) => (
          <View key={startAt} className="w-1/3 p-1">
            <View className="items-center rounded-badge bg-input py-1.5">
              <AppText variant="label">{formatTime(startAt, timeZone)}</AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
