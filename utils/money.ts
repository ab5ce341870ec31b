/** The currency fields of a workspace. */
export interface CurrencySettings {
  currency: string;
  currencyExponent: number;
}

/** Returns "$19.99", or "$150" for a whole amount. */
export function formatMinorAmount(
  amountMinor: number,
  { currency, currencyExponent }: CurrencySettings,
): string {
  const scale = 10 ** currencyExponent;
  const fractionDigits = amountMinor % scale === 0 ? 0 : currencyExponent;
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amountMinor / scale);
}

/** Returns the text that parseMinorAmount reads back as `amountMinor`. */
export function formatAmountInput(
  amountMinor: number,
  { currencyExponent }: CurrencySettings,
): string {
  const scale = 10 ** currencyExponent;
  return (amountMinor / scale).toFixed(amountMinor % scale === 0 ? 0 : currencyExponent);
}

/** Parses digits with a decimal point or comma. Returns null for anything else, or for excess decimals. */
export function parseMinorAmount(
  text: string,
  { currencyExponent }: CurrencySettings,
): number | null {
  const [, whole = '', fraction = ''] = /^(\d{0,9})(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (whole + fraction === '' || fraction.length > currencyExponent) return null;
  return Number(whole + fraction.padEnd(currencyExponent, '0'));
}
