import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { MoneyField } from '@/components/form/MoneyField';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useForm } from '@/hooks/useForm';
import type { PaymentResponse } from '@/services/api/generated';
import { createRefundMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';
import { formatMinorAmount, parseMinorAmount } from '@/utils/money';

interface RefundSheetProps extends SheetControl {
  payment: PaymentResponse;
}

export function RefundSheet({ isOpen, onClose, payment }: RefundSheetProps): ReactNode {
  const { t } = useTranslation('payments');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('refund.title')}>
      <RefundForm payment={payment} onClose={onClose} />
    </Sheet>
  );
}

function RefundForm({ payment, onClose }: Omit<RefundSheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'refund' });
  const workspace = useWorkspace();
  const [id] = useState(createId);
  const createRefund = useMutation(createRefundMutation());
  const maximum = formatMinorAmount(payment.refundableMinor, workspace);

  /** Returns 0 for an amount that cannot be refunded. */
  function getAmountMinor(values: { isPartial: boolean; amount: string }): number {
    if (!values.isPartial) return payment.refundableMinor;
    const enteredMinor = parseMinorAmount(values.amount, workspace) ?? 0;
    return enteredMinor <= payment.refundableMinor ? enteredMinor : 0;
  }

  const form = useForm({
    initialValues: { isPartial: false, amount: '' },
    validate: (values) =>
      getAmountMinor(values) ? {} : { amount: t('invalidAmount', { maximum }) },
    onSubmit: async (values) => {
      await createRefund.mutateAsync({
        path: { payment_id: payment.id },
        body: { id, amountMinor: getAmountMinor(values) },
      });
      showToast({ message: t(payment.isPaidElsewhere ? 'recorded' : 'started') });
      onClose();
    },
  });
  const partialField = form.bindField('isPartial');
  const amountMinor = getAmountMinor(form.values);

  return (
    <>
      <RowGroup>
        <ChoiceRow
          title={t(payment.refundableMinor < payment.amountMinor ? 'remainder' : 'full')}
          isSelected={!partialField.value}
          onPress={() => partialField.onChange(false)}
          trailing={<AppText variant="row">{maximum}</AppText>}
        />
        <ChoiceRow
          title={t('partial')}
          isSelected={partialField.value}
          onPress={() => partialField.onChange(true)}
        />
      </RowGroup>
      {partialField.value && (
        <MoneyField {...form.bindField('amount')} label={t('amount')} autoFocus />
      )}
      <AppText variant="secondary">
        {t(payment.isPaidElsewhere ? 'elsewhereConsequence' : 'consequence')}
      </AppText>
      {payment.purpose !== 'checkout' ? (
        <AppText variant="secondary">{t(`purposeConsequences.${payment.purpose}`)}</AppText>
      ) : null}
      <Button
        label={
          amountMinor
            ? t('confirm', { amount: formatMinorAmount(amountMinor, workspace) })
            : t('confirmWithoutAmount')
        }
        variant="danger"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
