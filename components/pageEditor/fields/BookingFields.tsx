import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllPages } from '@/hooks/useAllPages';
import { listBookingTypesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { type BlockFieldsProps, createFieldBinder } from './fieldBinding';
import { OptionRow } from './OptionRows';
import { RecordChoiceField } from './RecordChoiceField';
import { LineField } from './TextInputs';

export function BookingFields(props: BlockFieldsProps<'booking'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  const query = useAllPages(listBookingTypesOptions());
  return (
    <>
      <RecordChoiceField
        {...bindField('bookingTypeId')}
        label={t('bookingType')}
        query={query}
        createAction={{
          label: t('newBookingType'),
          onPress: () => router.push('/booking-type/new'),
        }}
      />
      <LineField {...bindField('buttonLabel')} label={t('buttonLabel')} />
      <OptionRow {...bindField('layout')} label={t('layout')} options={['calendar', 'card']} />
      <LineField {...bindField('note')} label={t('note')} />
    </>
  );
}
