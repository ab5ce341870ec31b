import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingTypeTile } from '@/components/bookingTypes/BookingTypeTile';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { SheetRows } from '@/components/common/SheetRows';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listBookingTypesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDuration } from '@/utils/dates';

export function BookingLinkPicker({ onSelect }: { onSelect: (url: string) => void }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'bookingLinks' });
  const sheet = useDisclosure();
  const query = usePagedQuery(listBookingTypesOptions(), { enabled: sheet.isOpen });

  function selectLink(url: string): void {
    sheet.onClose();
    onSelect(url);
  }

  function openForm(): void {
    sheet.onClose();
    router.push('/booking-type/new');
  }

  return (
    <>
      <IconButton icon="calendar-outline" label={t('insert')} onPress={sheet.onOpen} />
      <Sheet {...sheet} title={t('insert')}>
        <SheetRows
          query={query}
          subject={t('subject')}
          empty={
            <EmptyState
              icon="calendar-outline"
              tone="violet"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('create'), icon: 'add', onPress: openForm }}
            />
          }
          renderRow={(bookingType) => (
            <Row
              key={bookingType.id}
              title={bookingType.name}
              subtitle={formatDuration(bookingType.durationMin)}
              leading={<BookingTypeTile bookingType={bookingType} />}
              trailing={<Icon name="link" color="blue" />}
              onPress={() => selectLink(bookingType.bookingUrl)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
