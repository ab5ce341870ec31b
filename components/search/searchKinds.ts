export const SEARCH_KINDS = ['contacts', 'appointments', 'funnels', 'courses'] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];
export type SearchScope = SearchKind | 'all';
