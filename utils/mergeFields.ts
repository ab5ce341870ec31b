const MERGE_FIELD_PATTERN = /\{(\w+)(?:\|([^{}]*))?\}/g;

/** Previews the server's substitution of `{name}` and `{name|fallback}`. Unknown names stay. */
export function substituteMergeFields(text: string, values: Record<string, string>): string {
  return text.replace(MERGE_FIELD_PATTERN, (field, name: string, fallback: string = '') =>
    Object.hasOwn(values, name) ? values[name] || fallback : field,
  );
}
