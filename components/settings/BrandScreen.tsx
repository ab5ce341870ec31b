import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';

import { QueryScreen } from '@/components/common/QueryContent';
import { Touchable } from '@/components/common/Touchable';
import { ChipField } from '@/components/form/ChipField';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { ImageField } from '@/components/form/ImageField';
import { TextField } from '@/components/form/TextField';
import { type FieldBinding, useForm } from '@/hooks/useForm';
import type { BrandResponse, FontPair } from '@/services/api/generated';
import {
  getBrandOptions,
  updateBrandMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { BRAND_COLOR_PRESETS, HEX_COLOR_PATTERN } from '@/utils/brandColors';

import { BrandPreview } from './BrandPreview';

const FONT_PAIRS: FontPair[] = ['warm', 'modern', 'classic', 'elegant', 'bold', 'friendly'];

export function BrandScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const query = useQuery(getBrandOptions());
  return (
    <QueryScreen query={query} title={t('rows.brand.title')} subject={t('brand.subject')}>
      {(brand) => <BrandForm brand={brand} />}
    </QueryScreen>
  );
}

function BrandForm({ brand }: { brand: BrandResponse }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const updateBrand = useMutation(updateBrandMutation());
  const invalidColor = t('brand.colorInvalid');
  const form = useForm({
    initialValues: {
      logo: { id: brand.logoMediaId, url: brand.logoUrl },
      color: brand.palette.accent,
      fontPair: brand.fontPair,
    },
    validationSchema: object({
      color: string().required(invalidColor).matches(HEX_COLOR_PATTERN, invalidColor),
    }),
    onSubmit: async ({ logo, color, fontPair }) => {
      await updateBrand.mutateAsync({ body: { logoMediaId: logo.id, color, fontPair } });
      showToast({ message: t('saved') });
      closeScreen();
    },
  });
  const { logo, color, fontPair } = form.values;

  return (
    <FormScreen
      form={form}
      title={t('rows.brand.title')}
      subtitle={t('brand.subtitle')}
      submitLabel={t('common:actions.save')}
    >
      <BrandPreview brand={brand} logoUrl={logo.url} color={color} fontPair={fontPair} />
      <FormSection title={t('brand.look')}>
        <ColorSwatches {...form.bindField('color')} />
        <TextField
          {...form.bindField('color')}
          label={t('brand.colorCode')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ChipField
          {...form.bindField('fontPair')}
          label={t('brand.fonts')}
          options={FONT_PAIRS.map((value) => ({ value, label: t(`brand.fontPairs.${value}`) }))}
        />
        <ImageField
          label={t('brand.logo')}
          imageUrl={logo.url}
          onChange={(media) => form.bindField('logo').onChange(media ?? { id: null, url: null })}
        />
      </FormSection>
    </FormScreen>
  );
}

function ColorSwatches({ value, onChange }: FieldBinding<string>): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'brand' });
  return (
    <Field label={t('color')}>
      <View role="radiogroup" aria-label={t('color')} className="-mx-1 flex-row justify-between">
        {BRAND_COLOR_PRESETS.map(({ name, color }) => {
          const isSelected = color === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`colors.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-blue' : 'border-card'}`}
            >
              <View className="h-9 w-9 rounded-full" style={{ backgroundColor: color }} />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
