/** Returns "Jan 8 · 12 sent", without the parts that are empty. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
