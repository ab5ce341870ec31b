import { t } from 'i18next';

import type { AutomationCreate } from '@/services/api/generated';
import { MINUTES_PER_DAY } from '@/utils/dates';

import { createTrigger } from './triggerTypes';

export const PRESET_NAMES = [
  'welcome',
  'noShow',
  'onboarding',
  'offer',
  'testimonial',
  'rebooking',
] as const;

type PresetName = (typeof PRESET_NAMES)[number];
type StepInput = AutomationCreate['steps'][number];

export function buildPreset(name: PresetName): AutomationCreate {
  return { name: t(`automations:presets.${name}.name`), ...buildDefinition(name) };
}

function buildDefinition(name: PresetName): Omit<AutomationCreate, 'name'> {
  const email = buildEmail(name);
  switch (name) {
    case 'welcome':
      return {
        trigger: createTrigger('form_submitted'),
        steps: [
          email,
          buildWait(1),
          {
            type: 'branch',
            config: {
              condition: { rules: [{ field: 'hasBooked', op: 'is' }] },
              yesSteps: [{ type: 'move_stage', config: { stage: 'qualified' } }],
              noSteps: [buildEmail('invitation')],
            },
          },
        ],
        exitCondition: { rules: [{ field: 'stage', op: 'is', value: ['customer'] }] },
      };
    case 'noShow':
      return { trigger: createTrigger('appointment_no_show'), steps: [buildTagStep(name), email] };
    case 'onboarding':
      return {
        trigger: createTrigger('payment_succeeded'),
        steps: [{ type: 'grant_course', config: {} }, email, buildTagStep(name)],
        // A repeat payment must not repeat the welcome.
        exitCondition: { rules: [{ field: 'tag', op: 'is', value: [getTagName(name)] }] },
      };
    case 'offer':
      return {
        trigger: { type: 'stage_changed', filter: { stage: 'qualified' } },
        steps: [buildWait(2), email, buildWait(4), buildEmail('lastCall')],
        exitCondition: { rules: [{ field: 'stage', op: 'is', value: ['customer', 'lost'] }] },
      };
    case 'testimonial':
      return {
        trigger: createTrigger('appointment_completed'),
        steps: [buildWait(1), email, buildTagStep(name)],
        exitCondition: { rules: [{ field: 'tag', op: 'is', value: [getTagName(name)] }] },
      };
    case 'rebooking':
      return { trigger: createTrigger('appointment_cancelled'), steps: [buildWait(2), email] };
  }
}

function buildEmail(name: PresetName | 'invitation' | 'lastCall'): StepInput {
  const subject = t(`automations:presetEmails.${name}.subject`);
  return {
    type: 'send_email',
    config: { subject, body: t(`automations:presetEmails.${name}.body`) },
  };
}

function buildWait(dayCount: number): StepInput {
  return { type: 'wait', config: { durationMin: dayCount * MINUTES_PER_DAY } };
}

type TaggingPresetName = Extract<PresetName, 'noShow' | 'onboarding' | 'testimonial'>;

function buildTagStep(name: TaggingPresetName): StepInput {
  return { type: 'add_tag', config: { tag: getTagName(name) } };
}

function getTagName(name: TaggingPresetName): string {
  return t(`automations:presets.${name}.tag`);
}
