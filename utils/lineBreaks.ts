const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';
// A longer part could be wider than its line, and would then break inside a word.
const MAX_UNBROKEN_PART_LENGTH = 14;

/** Makes "Northlight · Fri, Jan 8" wrap after a "·" instead of inside a short part. */
export function preventBreaksInParts(text: string): string {
  return text
    .split(' · ')
    .map((part) =>
      part.length > MAX_UNBROKEN_PART_LENGTH ? part : part.replaceAll(' ', NO_BREAK_SPACE),
    )
    .join(`${NO_BREAK_SPACE}· `);
}

/**
 * Lets an email address wrap before "@" or a dot instead of at an arbitrary letter. The result is
 * not a valid address, so it must not be selectable.
 */
export function allowBreaksInEmail(text: string): string {
  return isEmailAddress(text) ? text.replace(/@|\.(?!\w+$)/g, `${ZERO_WIDTH_SPACE}$&`) : text;
}

/** Returns 1 for an email address, which would otherwise wrap at an arbitrary letter. */
export function getLineLimit(text: string, maxLineCount: number): number {
  return isEmailAddress(text) ? 1 : maxLineCount;
}

function isEmailAddress(text: string): boolean {
  return /^\S+@\S+$/.test(text);
}
