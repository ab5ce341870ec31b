import { t } from 'i18next';

const COUNT_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });
const MILLION = 1_000_000;

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** Abbreviates millions, as in "1.2M". Hermes has no compact notation on iOS. */
export function formatShortCount(count: number): string {
  return count < MILLION
    ? formatCount(count)
    : t('millions', { amount: formatCount(count / MILLION) });
}
