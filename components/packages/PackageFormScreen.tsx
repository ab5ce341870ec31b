import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { QueryScreen } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { useAllPages } from '@/hooks/useAllPages';
import type { PackageResponse } from '@/services/api/generated';
import { listBookingTypesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { PackageForm } from './PackageForm';
import { PackageLoader } from './PackageLoader';

export function NewPackageScreen(): ReactNode {
  return <PackageFormScreen />;
}

export function EditPackageScreen(): ReactNode {
  return <PackageLoader>{(offer) => <PackageFormScreen offer={offer} />}</PackageLoader>;
}

function PackageFormScreen({ offer }: { offer?: PackageResponse }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'packages' });
  const query = useAllPages(listBookingTypesOptions());
  const title = t(offer ? 'edit' : 'new');
  return (
    <QueryScreen query={query} title={title} subject={t('bookingTypesSubject')}>
      {(bookingTypes) =>
        offer || bookingTypes.length > 0 ? (
          <PackageForm title={title} offer={offer} bookingTypes={bookingTypes} />
        ) : (
          <Screen>
            <StackHeader title={title} />
            <ScreenScroll>
              <EmptyState
                icon="calendar-outline"
                tone="violet"
                title={t('noBookingTypesTitle')}
                message={t('noBookingTypesMessage')}
                action={{
                  label: t('createBookingType'),
                  onPress: () => router.push('/booking-type/new'),
                }}
              />
            </ScreenScroll>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
