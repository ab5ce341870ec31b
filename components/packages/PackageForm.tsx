import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';

import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField } from '@/components/form/MoneyField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useForm } from '@/hooks/useForm';
import type { BookingTypeResponse, PackageResponse } from '@/services/api/generated';
import {
  createPackageMutation,
  updatePackageMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { isCountUpTo } from '@/utils/counts';
import { createId } from '@/utils/ids';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';
import { formatAmountInput, formatMinorAmount, parseMinorAmount } from '@/utils/money';

const MAX_SESSION_COUNT = 500;

interface PackageFormProps {
  title: string;
  offer?: PackageResponse;
  bookingTypes: BookingTypeResponse[];
}

export function PackageForm({ title, offer, bookingTypes }: PackageFormProps): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'packageForm' });
  const workspace = useWorkspace();
  const [id] = useState(createId);
  const createPackage = useMutation(createPackageMutation());
  const updatePackage = useMutation(updatePackageMutation());
  const parsePrice = (text = ''): number => parseMinorAmount(text, workspace) ?? 0;

  const form = useForm({
    initialValues: {
      name: offer?.name ?? '',
      bookingTypeId: offer?.bookingTypeId ?? bookingTypes[0]?.id ?? '',
      sessionCount: String(offer?.sessionCount ?? ''),
      price: offer ? formatAmountInput(offer.priceMinor, workspace) : '',
      description: offer?.description ?? '',
    },
    validationSchema: object({
      name: string().trim().required(t('nameRequired')),
      sessionCount: string().test(
        'range',
        t('sessionCountInvalid', { maximum: MAX_SESSION_COUNT }),
        (text = '') => isCountUpTo(text, MAX_SESSION_COUNT),
      ),
      price: string().test('amount', t('priceInvalid'), (text) => parsePrice(text) > 0),
    }),
    onSubmit: async ({ price, sessionCount, ...fields }) => {
      const body = { ...fields, sessionCount: Number(sessionCount), priceMinor: parsePrice(price) };
      if (offer) {
        await updatePackage.mutateAsync({ path: { package_id: offer.id }, body });
        closeScreen();
      } else {
        await createPackage.mutateAsync({ body: { id, ...body } });
        router.replace(`/package/${id}`);
      }
      showToast({ message: t('saved') });
    },
  });

  return (
    <FormScreen form={form} title={title} submitLabel={t('save')}>
      <FormSection title={t('offer')}>
        <TextField
          {...form.bindField('name')}
          label={t('name')}
          placeholder={t('namePlaceholder')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
        <SelectField
          {...form.bindField('bookingTypeId')}
          label={t('bookingType')}
          // An archived booking type is not among the options.
          placeholder={offer?.bookingTypeName}
          options={bookingTypes.map((type) => ({ value: type.id, label: type.name }))}
        />
        <View className="flex-row gap-2">
          <TextField
            {...form.bindField('sessionCount')}
            label={t('sessionCount')}
            inputMode="numeric"
            className="flex-1"
          />
          <MoneyField {...form.bindField('price')} label={t('price')} className="flex-1" />
        </View>
        <PriceComparison
          priceMinor={parsePrice(form.values.price)}
          sessionCount={Number(form.values.sessionCount)}
          singlePriceMinor={
            bookingTypes.find((type) => type.id === form.values.bookingTypeId)?.priceMinor ?? 0
          }
        />
      </FormSection>
      <FormSection title={t('page')}>
        <TextField
          {...form.bindField('description')}
          label={t('description')}
          hint={t('descriptionHint')}
          multiline
        />
      </FormSection>
      {offer && <Notice tone="blue" icon="information-circle-outline" message={t('editNotice')} />}
    </FormScreen>
  );
}

interface PriceComparisonProps {
  priceMinor: number;
  sessionCount: number;
  singlePriceMinor: number;
}

function PriceComparison({
  priceMinor,
  sessionCount,
  singlePriceMinor,
}: PriceComparisonProps): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'packageForm' });
  const workspace = useWorkspace();
  if (!priceMinor || !sessionCount) return null;
  const savingMinor = singlePriceMinor * sessionCount - priceMinor;
  const amounts = {
    each: formatMinorAmount(Math.round(priceMinor / sessionCount), workspace),
    saving: formatMinorAmount(savingMinor, workspace),
  };
  return (
    <Notice
      tone="green"
      icon="pricetag-outline"
      message={t(savingMinor > 0 ? 'eachWithSaving' : 'each', amounts)}
    />
  );
}
