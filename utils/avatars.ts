import type { Tone } from './theme';

const AVATAR_TONES: Tone[] = ['violet', 'amber', 'pink', 'sky', 'green', 'blue'];

/** Returns the initials of the first and last word of `name`, or "" for a phone number. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return [...initials.slice(0, 1), ...initials.slice(1).slice(-1)].join('').toUpperCase();
}

export function getAvatarTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'blue';
}
