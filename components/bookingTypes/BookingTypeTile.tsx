import type { ReactNode } from 'react';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { BookingTypeResponse, LocationType } from '@/services/api/generated';

const ICON_BY_LOCATION_TYPE: Record<LocationType, IconName> = {
  video: 'videocam-outline',
  phone: 'call-outline',
  address: 'location-outline',
};

interface BookingTypeTileProps {
  bookingType: Pick<BookingTypeResponse, 'color' | 'locationType'>;
  size?: number;
}

export function BookingTypeTile({ bookingType, size }: BookingTypeTileProps): ReactNode {
  return (
    <IconTile
      icon={ICON_BY_LOCATION_TYPE[bookingType.locationType]}
      tone={bookingType.color}
      size={size}
    />
  );
}
