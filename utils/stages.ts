import type { Tone } from './theme';

export const STAGES = ['new', 'contacted', 'qualified', 'customer', 'lost'] as const;

export const STAGE_TONES: Record<(typeof STAGES)[number], Tone> = {
  new: 'blue',
  contacted: 'amber',
  qualified: 'violet',
  customer: 'green',
  lost: 'slate',
};
