import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { useColors } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { BookingTypeResponse } from '@/services/api/generated';
import { copyText } from '@/services/clipboard';
import { formatWeekday, ISO_WEEKDAYS, listDayRanges } from '@/utils/weeklyHours';

import { formatBookingTypeSummary } from './bookingTypeLabels';
import { BookingTypeTile } from './BookingTypeTile';
import { ShareBookingTypeSheet } from './ShareBookingTypeSheet';

export function BookingTypeCard({ bookingType }: { bookingType: BookingTypeResponse }): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'share' });
  const workspace = useWorkspace();
  const shareSheet = useDisclosure();
  const { id, name, bookingUrl, archivedAt } = bookingType;
  return (
    <RowGroup>
      <Row
        title={name}
        subtitle={formatBookingTypeSummary(bookingType, workspace)}
        leading={<BookingTypeTile bookingType={bookingType} />}
        onPress={() => router.push(`/booking-type/${id}`)}
      />
      {archivedAt === null && (
        <View className="flex-row items-center py-0.5 pl-3.5 pr-1">
          <OpenDays bookingType={bookingType} />
          <IconButton
            icon="link-outline"
            color="blue"
            label={t('copyType', { name })}
            onPress={() => void copyText(bookingUrl)}
          />
          <IconButton
            icon="share-outline"
            color="blue"
            label={t('typeTitle', { name })}
            onPress={shareSheet.onOpen}
          />
          <ShareBookingTypeSheet {...shareSheet} bookingType={bookingType} />
        </View>
      )}
    </RowGroup>
  );
}

function OpenDays({ bookingType }: { bookingType: BookingTypeResponse }): ReactNode {
  const { color, weeklyHours } = bookingType;
  const tint = useColors()[`${color}-tint`];
  const openDays = ISO_WEEKDAYS.filter((day) => listDayRanges(weeklyHours, day).length > 0);
  return (
    <View
      accessible
      role="img"
      aria-label={openDays.map((day) => formatWeekday(day)).join(', ')}
      className="flex-1 flex-row gap-0.5"
    >
      {ISO_WEEKDAYS.map((day) => (
        <View
          key={day}
          className="h-6 w-6 items-center justify-center rounded-badge"
          style={openDays.includes(day) && { backgroundColor: tint }}
        >
          <AppText variant="badge" color={openDays.includes(day) ? color : 'muted'}>
            {formatWeekday(day, 'EEEEE')}
          </AppText>
        </View>
      ))}
    </View>
  );
}
