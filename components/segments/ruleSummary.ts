import { t } from 'i18next';

import type { RuleOperator, RuleSet, SegmentRule } from '@/services/api/generated';
import { formatDay } from '@/utils/dates';

import type { RuleFieldDefinition } from './ruleFields';
import { getInputType, listRuleValues } from './rules';

/** Returns a sentence such as "Tag is webinar, and stage is not Customer or Lost". */
export function summarizeRuleSet(
  { match = 'all', rules }: RuleSet,
  getDefinition: (rule: SegmentRule) => RuleFieldDefinition,
): string {
  if (rules.length === 0) return t('segments:rules.everyone');
  return rules
    .map((rule, index) => {
      const clause = summarizeRule(rule, getDefinition(rule));
      const keepsCase = index === 0 || rule.field === 'customField';
      return keepsCase ? clause : clause.charAt(0).toLowerCase() + clause.slice(1);
    })
    .join(t(`segments:rules.separators.${match}`));
}

export function formatOperator(definition: RuleFieldDefinition, op: RuleOperator): string {
  if (op !== 'is' && op !== 'is_not') return t(`segments:rules.operators.${op}`);
  if (definition.type === 'boolean') return t(`segments:rules.booleanOperators.${op}`);
  if (getInputType(definition, op) === 'date') return t(`segments:rules.dateOperators.${op}`);
  return t(`segments:rules.operators.${op}`);
}

export function formatRuleValues(rule: SegmentRule, definition: RuleFieldDefinition): string[] {
  return listRuleValues(rule).map((value) => {
    switch (getInputType(definition, rule.op)) {
      case 'date':
        return formatDay(value);
      case 'dayCount':
        return t('duration.days', { count: Number(value) });
      case 'options':
        return getOptionLabel(definition, value);
      default:
        return value;
    }
  });
}

export function getOptionLabel({ type, options }: RuleFieldDefinition, value: string): string {
  // The options of a boolean field are ids, which users must not see.
  const fallback = type === 'boolean' ? t('segments:rules.unlistedOption') : value;
  return options?.find((option) => option.value === value)?.label ?? fallback;
}

function summarizeRule(rule: SegmentRule, definition: RuleFieldDefinition): string {
  const values = formatRuleValues(rule, definition).join(t('segments:rules.valueSeparator'));
  if (definition.type !== 'boolean')
    return `${definition.label} ${formatOperator(definition, rule.op)} ${values}`.trim();
  const context = rule.op === 'is_not' ? 'negated' : undefined;
  const statement = t(`segments:rules.fields.${rule.field}`, { context });
  return values ? `${statement} (${values})` : statement;
}
