import {
  type CountryCode,
  formatIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

/** Returns `text` in E.164 form, or null. A national number is parsed as one of `country`. */
export function normalizePhoneNumber(text: string, country: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, country as CountryCode);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Returns the national format for a number of `country`, and the international one otherwise. */
export function formatPhoneNumber(e164: string, country: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber) return e164;
  return phoneNumber.country === country
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

export function formatInternationalNumber(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** Returns whether `text` is the number `e164` in any international format. */
export function isSamePhoneNumber(text: string, e164: string): boolean {
  return text.replace(/[\s-]/g, '') === e164;
}

/** Returns the input mask for a partly typed number. It ends in a digit, so backspace always deletes one. */
export function buildPhoneMask(text: string, country: string): (string | RegExp)[] {
  const formatted = formatIncompletePhoneNumber(text, country as CountryCode).replace(
    /[^\d+]+$/,
    '',
  );
  return [...formatted].map((character) => (/[\d+]/.test(character) ? /[\d+]/ : character));
}
