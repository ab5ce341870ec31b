const MERGE_FIELD_PATTERN = /\{(\w+)(?:\|([^{}<>]*))?\}/g;
const RESERVED_CHARACTERS = /[{}<>]/g;

/** Previews the server's substitution of `{name}` and `{name|fallback}`. Unknown names stay. */
export function substituteMergeFields(text: string, values: Record<string, string>): string {
  return text.replace(MERGE_FIELD_PATTERN, (field, name: string, fallback: string = '') =>
    Object.hasOwn(values, name) ? values[name] || fallback : field,
  );
}

export function formatMergeField(name: string, fallback = ''): string {
  const fallbackText = fallback.replace(RESERVED_CHARACTERS, '').trim();
  return fallbackText ? `{${name}|${fallbackText}}` : `{${name}}`;
}

interface TextToken {
  text: string;
  /** Set when `text` is a merge field. */
  fieldName?: string;
}

export function splitMergeFields(text: string): TextToken[] {
  const tokens: TextToken[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(MERGE_FIELD_PATTERN)) {
    tokens.push(
      { text: text.slice(startIndex, match.index) },
      { text: match[0], fieldName: match[1] },
    );
    startIndex = match.index + match[0].length;
  }
  return [...tokens, { text: text.slice(startIndex) }];
}
