import { getFixedT } from 'i18next';

import type { BookingTypeResponse } from '@/services/api/generated';
import { formatDuration } from '@/utils/dates';
import { joinDetails } from '@/utils/details';
import { type CurrencySettings, formatMinorAmount } from '@/utils/money';

const t = getFixedT(null, 'availability');

/** Returns "1 hour · Video call · $150". */
export function formatBookingTypeSummary(
  { durationMin, locationType, priceMinor }: BookingTypeResponse,
  currency: CurrencySettings,
): string {
  const price = priceMinor > 0 ? formatMinorAmount(priceMinor, currency) : t('values.free');
  return joinDetails([formatDuration(durationMin), t(`locations.${locationType}.name`), price]);
}

export function formatOptionalDuration(minutes: number): string {
  return minutes > 0 ? formatDuration(minutes) : t('values.none');
}

export function formatStartInterval(minutes: number | null): string {
  return minutes === null
    ? t('values.backToBack')
    : t('values.every', { duration: formatDuration(minutes) });
}

export function formatHorizon(days: number): string {
  return t('values.horizon', { count: days });
}

export function formatDailyLimit(limit: number | null): string {
  return limit === null ? t('values.noLimit') : t('values.perDay', { count: limit });
}

export function formatOffset(minutes: number): string {
  return minutes > 0
    ? t('values.before', { duration: formatDuration(minutes) })
    : t('values.startTime');
}

export function formatRefund(percent: number): string {
  if (percent === 100) return t('values.fullRefund');
  return percent === 0 ? t('values.noRefund') : t('values.partialRefund', { percent });
}
