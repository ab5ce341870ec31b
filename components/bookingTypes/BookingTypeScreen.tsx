import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { MoreMenu } from '@/components/common/MoreMenu';
import { Notice } from '@/components/common/Notice';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { DetailTitle } from '@/components/detail/DetailTitle';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { BookingTypeResponse } from '@/services/api/generated';
import { setBookingTypeArchivedMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { BookingTypeDetails } from './BookingTypeDetails';
import { formatBookingTypeSummary } from './bookingTypeLabels';
import { BookingTypeLoader } from './BookingTypeLoader';
import { PaymentAccountNotice } from './PaymentAccountNotice';
import { ShareBookingTypeSheet } from './ShareBookingTypeSheet';

export function BookingTypeScreen(): ReactNode {
  return (
    <BookingTypeLoader>
      {(bookingType) => <BookingTypeView bookingType={bookingType} />}
    </BookingTypeLoader>
  );
}

function BookingTypeView({ bookingType }: { bookingType: BookingTypeResponse }): ReactNode {
  const { t } = useTranslation(['availability', 'common']);
  const workspace = useWorkspace();
  const { sheet } = useLocalSearchParams<{ sheet?: 'share' }>();
  const [isSharing, setIsSharing] = useState(sheet === 'share');
  const archiveSheet = useDisclosure();
  const { id, name, bookingUrl } = bookingType;
  const isActive = bookingType.archivedAt === null;
  const archival = useMutation({
    ...setBookingTypeArchivedMutation(),
    onSuccess: ({ archivedAt }) => {
      archiveSheet.onClose();
      showToast({ message: t(archivedAt ? 'detail.archived' : 'detail.restored') });
    },
  });

  function setArchived(isArchived: boolean): void {
    archival.mutate({ path: { booking_type_id: id }, body: { isArchived } });
  }

  const menuActions: SheetAction[] = [
    {
      label: t('common:link.open'),
      icon: 'open-outline',
      tone: 'blue',
      onPress: () => void openBrowserAsync(bookingUrl),
    },
    {
      label: t('detail.duplicate'),
      icon: 'duplicate-outline',
      tone: 'violet',
      onPress: () => router.push(`/booking-type/${id}/duplicate`),
    },
    {
      label: t('detail.archive'),
      icon: 'archive-outline',
      tone: 'red',
      onPress: archiveSheet.onOpen,
    },
  ];

  return (
    <Screen>
      <StackHeader
        title={t('detail.title')}
        actions={
          <>
            <IconButton
              icon="create-outline"
              label={t('common:actions.edit')}
              variant="outlined"
              onPress={() => router.push(`/booking-type/${id}/edit`)}
            />
            {isActive && <MoreMenu title={name} actions={menuActions} />}
          </>
        }
      >
        <DetailTitle title={name} subtitle={formatBookingTypeSummary(bookingType, workspace)} />
        {isActive && (
          <Button
            label={t('detail.share')}
            icon="share-outline"
            onPress={() => setIsSharing(true)}
          />
        )}
      </StackHeader>
      <ScreenScroll>
        {!isActive && (
          <Notice
            tone="amber"
            icon="archive-outline"
            message={t('detail.archivedNotice')}
            action={{ label: t('detail.restore'), onPress: () => setArchived(false) }}
          />
        )}
        {isActive && bookingType.priceMinor > 0 && <PaymentAccountNotice />}
        <BookingTypeDetails bookingType={bookingType} />
      </ScreenScroll>
      <ShareBookingTypeSheet
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
        bookingType={bookingType}
      />
      <ConfirmSheet
        {...archiveSheet}
        icon="archive-outline"
        title={t('detail.archiveTitle', { name })}
        message={t('detail.archiveMessage')}
        confirmLabel={t('detail.archive')}
        isLoading={archival.isPending}
        onConfirm={() => setArchived(true)}
      />
    </Screen>
  );
}
