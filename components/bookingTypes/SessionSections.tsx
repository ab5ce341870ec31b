import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField, URL_INPUT } from '@/components/form/TextField';
import { FormPickerField } from '@/components/forms/FormPickerField';
import type { LocationType } from '@/services/api/generated';
import { formatDuration } from '@/utils/dates';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { BookingColorField } from './BookingColorField';
import { PaymentAccountNotice } from './PaymentAccountNotice';
import { PresetField } from './PresetField';
import type { BookingTypeForm } from './useBookingTypeForm';

const DURATION_PRESETS_MIN = [
  10, 15, 20, 25, 30, 40, 45, 50, 60, 75, 90, 120, 150, 180, 240, 360, 480,
];
const LOCATION_TYPES: LocationType[] = ['video', 'phone', 'address'];

export function SessionSections({ form }: { form: BookingTypeForm }): ReactNode {
  const { t } = useTranslation('availability');
  const { values, initialValues, bindField } = form;

  function changeLocationType(locationType: LocationType): void {
    if (locationType === values.locationType) return;
    const location = locationType === initialValues.locationType ? initialValues.location : '';
    void form.setValues({ ...values, locationType, location });
  }

  return (
    <>
      <FormSection title={t('sections.session')}>
        <TextField
          {...bindField('name')}
          label={t('fields.name')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          selectTextOnFocus
        />
        <TextField
          {...bindField('description')}
          label={t('fields.description')}
          placeholder={t('fields.descriptionPlaceholder')}
          maxLength={2000}
          multiline
        />
        <PresetField
          {...bindField('durationMin')}
          label={t('fields.duration')}
          presets={DURATION_PRESETS_MIN}
          formatValue={formatDuration}
        />
        <BookingColorField {...bindField('color')} />
      </FormSection>
      <FormSection title={t('fields.location')}>
        <SegmentedControl
          label={t('fields.location')}
          options={LOCATION_TYPES.map((value) => ({
            value,
            label: t(`locations.${value}.option`),
          }))}
          value={values.locationType}
          onChange={changeLocationType}
        />
        {values.locationType === 'phone' ? (
          <AppText variant="secondary">{t('locations.phone.hint')}</AppText>
        ) : (
          <TextField
            {...bindField('location')}
            {...(values.locationType === 'video' && URL_INPUT)}
            label={t(`locations.${values.locationType}.label`)}
            placeholder={t(`locations.${values.locationType}.placeholder`)}
            hint={t(`locations.${values.locationType}.hint`)}
            maxLength={1000}
          />
        )}
      </FormSection>
      <FormSection title={t('sections.checkout')}>
        <MoneyField
          {...bindField('price')}
          label={t('fields.price')}
          placeholder={t('values.free')}
          hint={t('fields.priceHint')}
        />
        {form.hasPrice && <PaymentAccountNotice />}
        <FormPickerField {...bindField('formId')} label={t('fields.form')} purpose="intake" />
      </FormSection>
    </>
  );
}
