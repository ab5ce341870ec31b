/** Returns whether `text` is a whole number in [1, maximum]. */
export function isCountUpTo(text: string, maximum: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= maximum;
}
