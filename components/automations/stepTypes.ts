import type { IconName } from '@/components/common/Icon';
import { MINUTES_PER_DAY } from '@/utils/dates';
import type { Tone } from '@/utils/theme';

import type { Step } from './stepTree';

export type StepType = Step['type'];

export interface TileStyle {
  icon: IconName;
  tone: Tone;
}

export const STEP_STYLES: Record<StepType, TileStyle> = {
  send_email: { icon: 'mail', tone: 'sky' },
  send_text: { icon: 'chatbubble', tone: 'amber' },
  wait: { icon: 'time', tone: 'amber' },
  branch: { icon: 'git-branch', tone: 'blue' },
  add_tag: { icon: 'pricetag', tone: 'slate' },
  remove_tag: { icon: 'remove-circle', tone: 'slate' },
  move_stage: { icon: 'swap-horizontal', tone: 'green' },
  grant_course: { icon: 'school', tone: 'green' },
};

export const STEP_TYPES = Object.keys(STEP_STYLES) as StepType[];

export function createStep(type: StepType, id: string): Step {
  switch (type) {
    case 'send_email':
      return { id, type, config: { subject: '', body: '' } };
    case 'send_text':
      return { id, type, config: { body: '' } };
    case 'wait':
      return { id, type, config: { durationMin: MINUTES_PER_DAY } };
    case 'branch':
      return {
        id,
        type,
        config: { condition: { match: 'all', rules: [] }, yesSteps: [], noSteps: [] },
      };
    case 'add_tag':
    case 'remove_tag':
      return { id, type, config: { tag: null } };
    case 'move_stage':
      return { id, type, config: { stage: 'contacted' } };
    case 'grant_course':
      return { id, type, config: { courseId: null } };
  }
}
