/** Returns the form in which tag names are compared. */
export function normalizeTagName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

export function hasTagName(names: readonly string[], name: string): boolean {
  return names.map(normalizeTagName).includes(normalizeTagName(name));
}

export function toggleTagName(names: readonly string[], name: string): string[] {
  return hasTagName(names, name) ? subtractTagNames(names, [name]) : [...names, name];
}

/** Returns the changes that turn `currentNames` into `nextNames`. */
export function diffTagNames(
  currentNames: readonly string[],
  nextNames: readonly string[],
): { add: string[]; remove: string[] } {
  return {
    add: subtractTagNames(nextNames, currentNames),
    remove: subtractTagNames(currentNames, nextNames),
  };
}

function subtractTagNames(names: readonly string[], excludedNames: readonly string[]): string[] {
  return names.filter((name) => !hasTagName(excludedNames, name));
}
