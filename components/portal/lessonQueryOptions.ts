/** A lesson's signed URLs expire after two hours, so it is not cached, and is refetched while open. */
export const LESSON_QUERY_OPTIONS = { gcTime: 0, refetchInterval: 30 * 60_000 };
