import type { PaymentResponse, RefundResponse } from '@/services/api/generated';
import type { Tone } from '@/utils/theme';

export const PAYMENT_STATE_TONES = {
  pending: 'amber',
  succeeded: 'green',
  failed: 'slate',
  refunded: 'slate',
  partlyRefunded: 'sky',
  refundPending: 'amber',
  refundFailed: 'red',
} satisfies Record<string, Tone>;

type PaymentState = keyof typeof PAYMENT_STATE_TONES;

/** A failed refund can be retried until other refunds have returned the money. */
export function canRetryRefund(payment: PaymentResponse, refund: RefundResponse): boolean {
  return refund.status === 'failed' && refund.amountMinor <= payment.refundableMinor;
}

export function getPaymentState(payment: PaymentResponse): PaymentState {
  if (payment.status !== 'succeeded') return payment.status;
  if (payment.refunds.some((refund) => canRetryRefund(payment, refund))) return 'refundFailed';
  if (payment.refunds.some((refund) => refund.status === 'pending')) return 'refundPending';
  return payment.refundedMinor > 0 ? 'partlyRefunded' : 'succeeded';
}
