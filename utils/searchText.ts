// The offline counterpart of the server's segments/search.py and core/search_text.py.
const MIN_INFIX_LENGTH = 3;
const PHONE_NUMBER = /^[\d\s()+./-]+$/;
// Unicode gives these characters no decomposition.
const REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  '’': "'",
};

/** Returns `text` in lower case and without accents. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character);
}

/** Every word follows a space, so that " an" matches word prefixes. */
export function buildSearchText(values: (string | null)[]): string {
  return normalizeSearchText(` ${values.filter(Boolean).join(' ')}`);
}

/** Returns the strings that a search text must all contain to match `search`. */
export function buildSearchPatterns(search: string): string[] {
  const text = normalizeSearchText(search).trim();
  const terms = PHONE_NUMBER.test(text) ? [text] : text.split(/\s+/);
  return terms.map((term) => {
    const digits = term.replace(/\D/g, '').replace(/^0+/, '');
    if (PHONE_NUMBER.test(term) && digits.length >= MIN_INFIX_LENGTH) return digits;
    return term.length >= MIN_INFIX_LENGTH ? term : ` ${term}`;
  });
}
