export interface TagCount {
  name: string;
  contactCount: number;
}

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

/** Returns the tags of `contacts`, ordered by name. */
export function countTags(contacts: { tags: string[] }[]): TagCount[] {
  const countsByName = new Map<string, number>();
  for (const name of contacts.flatMap((contact) => contact.tags))
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  return [...countsByName]
    .map(([name, contactCount]) => ({ name, contactCount }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

function subtractTagNames(names: readonly string[], excludedNames: readonly string[]): string[] {
  return names.filter((name) => !hasTagName(excludedNames, name));
}
