const DOCUMENT_TAG_PATTERN = /<\/?html>/g;
const MARKUP_PATTERN = /<[^>]*>|&nbsp;/g;
const SCHEME_PATTERN = /^(https?:\/\/|mailto:|tel:)\S+$/i;
const EMAIL_PATTERN = /^[^\s@/:]+@[^\s@/]+\.\w+$/;
const HOSTNAME_PATTERN = /^[\w-]+(\.[\w-]+)+([/?#]\S*)?$/;

/** The native editor and viewer parse a string as HTML only inside an `html` element. */
export function wrapHtmlFragment(fragment: string): string {
  return fragment && `<html>${fragment}</html>`;
}

/** Returns the fragment that the server stores, or "" if the document has no text. */
export function unwrapHtmlDocument(document: string): string {
  const hasText = document.replace(MARKUP_PATTERN, '').trim() !== '';
  return hasText ? document.replace(DOCUMENT_TAG_PATTERN, '').trim() : '';
}

/** Returns the absolute URL of a typed web or email address, or null if `input` is neither. */
export function normalizeLinkUrl(input: string): string | null {
  const address = input.trim();
  if (SCHEME_PATTERN.test(address)) return address;
  if (EMAIL_PATTERN.test(address)) return `mailto:${address}`;
  return HOSTNAME_PATTERN.test(address) ? `https://${address}` : null;
}
