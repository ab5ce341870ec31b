import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useForm } from '@/hooks/useForm';
import type { CouponResponse } from '@/services/api/generated';
import {
  createCouponMutation,
  getCouponOptions,
  updateCouponMutation,
  deleteCouponMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';

import { CouponActions } from './CouponActions';
import { buildCouponBody, buildCouponValues, validateCouponValues } from './couponValues';

const KINDS = ['percent', 'amount'] as const;

export function NewCouponScreen(): ReactNode {
  return <CouponForm />;
}

export function EditCouponScreen(): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'couponForm' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getCouponOptions({ path: { coupon_id: id } }));
  return (
    <QueryScreen query={query} title={t('editTitle')} subject={t('subject')}>
      {(coupon) => <CouponForm coupon={coupon} />}
    </QueryScreen>
  );
}

function CouponForm({ coupon }: { coupon?: CouponResponse }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'couponForm' });
  const workspace = useWorkspace();
  const [id] = useState(createId);
  const createCoupon = useMutation(createCouponMutation());
  const updateCoupon = useMutation(updateCouponMutation());
  const deleteCoupon = useMutation({
    ...deleteCouponMutation(),
    onSuccess: () => {
      showToast({ message: t('deleted') });
      closeScreen();
    },
  });
  const isDeleting = deleteCoupon.isPending || deleteCoupon.isSuccess;
  const form = useForm({
    initialValues: buildCouponValues(coupon, workspace),
    validate: (values) => validateCouponValues(values, workspace),
    onSubmit: async (values) => {
      const body = buildCouponBody(values, workspace);
      if (coupon) await updateCoupon.mutateAsync({ path: { coupon_id: coupon.id }, body });
      else await createCoupon.mutateAsync({ body: { id, ...body } });
      showToast({ message: t('saved') });
      closeScreen();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(coupon ? 'editTitle' : 'newTitle')}
      headerActions={
        coupon && (
          <CouponActions
            coupon={coupon}
            isDeleting={isDeleting}
            onDelete={() => deleteCoupon.mutate({ path: { coupon_id: coupon.id } })}
          />
        )
      }
      isDeleting={isDeleting}
      submitLabel={t('save')}
    >
      <FormSection title={t('discount')}>
        <TextField
          {...form.bindField('code')}
          label={t('code')}
          hint={t('codeHint')}
          placeholder={t('codePlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <SegmentedControl
          {...form.bindField('kind')}
          label={t('kind')}
          options={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        />
        {form.values.kind === 'percent' ? (
          <TextField
            {...form.bindField('discount')}
            label={t('percentOff')}
            inputMode="numeric"
            suffix="%"
          />
        ) : (
          <MoneyField {...form.bindField('discount')} label={t('amountOff')} />
        )}
      </FormSection>
      <FormSection title={t('limits')}>
        <DateTimeField
          {...form.bindField('expiresOn')}
          mode="date"
          label={t('expiresOn')}
          hint={t('expiresOnHint')}
          onClear={() => void form.setFieldValue('expiresOn', null)}
        />
        <TextField
          {...form.bindField('useLimit')}
          label={t('useLimit')}
          placeholder={t('noLimit')}
          inputMode="numeric"
        />
      </FormSection>
    </FormScreen>
  );
}
