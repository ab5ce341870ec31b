import { t } from 'i18next';

import type { Option } from './options';
import type { Tone } from './theme';

export const STAGES = ['new', 'contacted', 'qualified', 'customer', 'lost'] as const;

type Stage = (typeof STAGES)[number];

export const STAGE_TONES: Record<Stage, Tone> = {
  new: 'blue',
  contacted: 'amber',
  qualified: 'violet',
  customer: 'green',
  lost: 'slate',
};

export function listStageOptions(): Option<Stage>[] {
  return STAGES.map((stage) => ({ value: stage, label: t(`contacts:stages.${stage}`) }));
}
