import type { FormikErrors } from 'formik';
import { t } from 'i18next';

import type { CouponResponse, CouponWrite } from '@/services/api/generated';
import { isCountUpTo } from '@/utils/counts';
import { type CurrencySettings, formatAmountInput, parseMinorAmount } from '@/utils/money';

const CODE_PATTERN = /^[\w-]{2,40}$/;
const MAX_PERCENT = 100;
const MAX_USE_LIMIT = 1_000_000;

export interface CouponValues {
  code: string;
  kind: 'percent' | 'amount';
  discount: string;
  expiresOn: string | null;
  useLimit: string;
}

export function buildCouponValues(
  coupon: CouponResponse | undefined,
  currency: CurrencySettings,
): CouponValues {
  const amountOffMinor = coupon?.amountOffMinor;
  return {
    code: coupon?.code ?? '',
    kind: amountOffMinor ? 'amount' : 'percent',
    discount: amountOffMinor
      ? formatAmountInput(amountOffMinor, currency)
      : String(coupon?.percentOff ?? ''),
    expiresOn: coupon?.expiresOn ?? null,
    useLimit: String(coupon?.useLimit ?? ''),
  };
}

export function validateCouponValues(
  { code, kind, discount, useLimit }: CouponValues,
  currency: CurrencySettings,
): FormikErrors<CouponValues> {
  const errors: FormikErrors<CouponValues> = {};
  if (!CODE_PATTERN.test(code.trim())) errors.code = t('payments:couponForm.codeInvalid');
  if (kind === 'percent' && !isCountUpTo(discount, MAX_PERCENT))
    errors.discount = t('payments:couponForm.percentInvalid');
  if (kind === 'amount' && !parseMinorAmount(discount, currency))
    errors.discount = t('form.invalidAmount');
  if (useLimit.trim() && !isCountUpTo(useLimit, MAX_USE_LIMIT))
    errors.useLimit = t('payments:couponForm.useLimitInvalid');
  return errors;
}

export function buildCouponBody(
  { code, kind, discount, expiresOn, useLimit }: CouponValues,
  currency: CurrencySettings,
): CouponWrite {
  return {
    code,
    percentOff: kind === 'percent' ? Number(discount) : null,
    amountOffMinor: kind === 'amount' ? parseMinorAmount(discount, currency) : null,
    expiresOn,
    useLimit: Number(useLimit) || null,
  };
}
