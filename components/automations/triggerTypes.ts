import { t } from 'i18next';

import type { AutomationResponse } from '@/services/api/generated';

import type { TileStyle } from './stepTypes';

export type Trigger = AutomationResponse['trigger'];
type TriggerType = Trigger['type'];

export const TRIGGER_STYLES: Record<TriggerType, TileStyle> = {
  form_submitted: { icon: 'clipboard', tone: 'sky' },
  tag_added: { icon: 'pricetag', tone: 'blue' },
  stage_changed: { icon: 'flag', tone: 'violet' },
  booking_made: { icon: 'calendar', tone: 'violet' },
  payment_succeeded: { icon: 'card', tone: 'green' },
  lesson_completed: { icon: 'school', tone: 'green' },
  appointment_completed: { icon: 'checkmark-circle', tone: 'green' },
  appointment_cancelled: { icon: 'close-circle', tone: 'pink' },
  appointment_no_show: { icon: 'eye-off', tone: 'amber' },
};

export const TRIGGER_TYPES = Object.keys(TRIGGER_STYLES) as TriggerType[];

/** Returns a trigger that every event of `type` matches. */
export function createTrigger(type: TriggerType): Trigger {
  switch (type) {
    case 'form_submitted':
      return { type, filter: { formId: null } };
    case 'tag_added':
      return { type, filter: { tag: null } };
    case 'stage_changed':
      return { type, filter: { stage: null } };
    case 'payment_succeeded':
      return { type, filter: { purpose: null } };
    case 'lesson_completed':
      return { type, filter: { courseId: null, lessonId: null } };
    default:
      return { type, filter: { bookingTypeId: null } };
  }
}

/** Returns what the filter selects, such as "Pricing guide signup" or "Any form". */
export function summarizeFilter({ trigger, recordNames }: AutomationResponse): string {
  const anyLabel = t(`automations:triggers.${trigger.type}.any`);

  function getRecordName(recordId: string | null): string {
    return recordId ? (recordNames[recordId] ?? t('automations:deletedRecord')) : anyLabel;
  }

  switch (trigger.type) {
    case 'form_submitted':
      return getRecordName(trigger.filter.formId);
    case 'tag_added':
      return trigger.filter.tag ?? anyLabel;
    case 'stage_changed':
      return trigger.filter.stage ? t(`contacts:stages.${trigger.filter.stage}`) : anyLabel;
    case 'payment_succeeded':
      return trigger.filter.purpose
        ? t(`automations:purposes.${trigger.filter.purpose}`)
        : anyLabel;
    case 'lesson_completed':
      return getRecordName(trigger.filter.lessonId ?? trigger.filter.courseId);
    default:
      return getRecordName(trigger.filter.bookingTypeId);
  }
}
