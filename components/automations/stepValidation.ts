import { t } from 'i18next';

import { validateWording } from '@/components/messageEditor/mergeFields';
import type { RuleFieldDefinition } from '@/components/segments/ruleFields';
import { findRuleError } from '@/components/segments/rules';
import type { RuleSet, SegmentRule } from '@/services/api/generated';
import { isCountUpTo } from '@/utils/counts';
import { MINUTES_PER_DAY } from '@/utils/dates';

import type { Step } from './stepTree';

const MAX_WAIT_MIN = 365 * MINUTES_PER_DAY;

type GetDefinition = (rule: SegmentRule) => RuleFieldDefinition;

/** Returns the error text of each invalid key of `step.config`. */
export function validateStep(step: Step, getDefinition: GetDefinition): Record<string, string> {
  switch (step.type) {
    case 'send_email':
      return {
        ...validateWording('subject', step.config.subject),
        ...validateWording('body', step.config.body),
      };
    case 'send_text':
      return validateWording('body', step.config.body);
    case 'wait':
      return isCountUpTo(String(step.config.durationMin), MAX_WAIT_MIN)
        ? {}
        : { durationMin: t('automations:fields.invalidDuration') };
    case 'branch':
      return validateCondition(step.config.condition, getDefinition);
    case 'add_tag':
    case 'remove_tag':
      return step.config.tag ? {} : { tag: t('automations:problems.tag_missing') };
    case 'grant_course':
      return step.config.courseId ? {} : { courseId: t('automations:problems.course_missing') };
    case 'move_stage':
      return {};
  }
}

export function validateCondition(
  { rules }: RuleSet,
  getDefinition: GetDefinition,
): Record<string, string> {
  if (rules.length === 0) return { condition: t('automations:problems.condition_missing') };
  const hasError = rules.some((rule) => findRuleError(rule, getDefinition(rule)));
  return hasError ? { condition: t('segments:errors.invalid_rule') } : {};
}
