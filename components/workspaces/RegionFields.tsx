import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/components/form/FormSection';
import { SelectField } from '@/components/form/SelectField';
import type { FieldBinding } from '@/hooks/useForm';
import type { RegionOptions } from '@/services/api/generated';
import { formatTimeZone } from '@/utils/dates';

interface RegionFieldsProps {
  options: RegionOptions;
  bindField: (name: 'timeZone' | 'currency' | 'country') => FieldBinding<string>;
}

export function RegionFields({ options, bindField }: RegionFieldsProps): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'workspace' });
  const timeZone = bindField('timeZone');
  // A device can report an alias, such as UTC, that the list of cities does not have.
  const isTimeZoneListed = options.timeZones.some((option) => option.value === timeZone.value);
  const timeZones = isTimeZoneListed
    ? options.timeZones
    : [{ value: timeZone.value, label: formatTimeZone(timeZone.value) }, ...options.timeZones];
  return (
    <FormSection title={t('region')}>
      <SelectField {...timeZone} label={t('timeZone')} options={timeZones} />
      <SelectField
        {...bindField('currency')}
        label={t('currency')}
        hint={t('currencyHint')}
        options={options.currencies}
      />
      <SelectField
        {...bindField('country')}
        label={t('country')}
        hint={t('countryHint')}
        options={options.countries}
      />
    </FormSection>
  );
}
