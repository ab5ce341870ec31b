import { formatMinorAmount, parseMinorAmount } from '../money';

const USD = { currency: 'USD', currencyExponent: 2 };
const JPY = { currency: 'JPY', currencyExponent: 0 };
const KWD = { currency: 'KWD', currencyExponent: 3 };

it.each([
  ['5000', JPY, 5000],
  ['19.99', USD, 1999],
  ['19,9', USD, 1990],
  ['1.250', KWD, 1250],
])('parses %s in %j as %i minor units', (text, currency, expected) => {
  expect(parseMinorAmount(text, currency)).toBe(expected);
});

it.each(['', '.', '-5', '1,250', '1e3'])('rejects "%s" as an amount of USD', (text) => {
  expect(parseMinorAmount(text, USD)).toBeNull();
});

it.each([
  [1999, '$19.99'],
  [846_000, '$8,460'],
])('formats %i minor units as %s', (amountMinor, expected) => {
  expect(formatMinorAmount(amountMinor, USD)).toBe(expected);
});
