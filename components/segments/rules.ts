import { t } from 'i18next';

import type { RuleOperator, SegmentRule } from '@/services/api/generated';

import { OPERATORS_BY_FIELD_TYPE, type RuleFieldDefinition } from './ruleFields';

const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;
const DAY_COUNT_PATTERN = /^[1-9]\d{0,3}$/;

type RuleInputType = 'tags' | 'options' | 'text' | 'number' | 'dayCount' | 'date';

export function createRule({ field, customFieldId, type }: RuleFieldDefinition): SegmentRule {
  return { field, op: OPERATORS_BY_FIELD_TYPE[type][0], value: null, customFieldId };
}

/** Keeps the value only if `op` takes the same type of input. */
export function changeOperator(
  rule: SegmentRule,
  definition: RuleFieldDefinition,
  op: RuleOperator,
): SegmentRule {
  const keepsValue = getInputType(definition, op) === getInputType(definition, rule.op);
  return { ...rule, op, value: keepsValue ? rule.value : null };
}

/** Returns null if the rule takes no value. */
export function getInputType(
  { type, options }: RuleFieldDefinition,
  op: RuleOperator,
): RuleInputType | null {
  if (op === 'is_set' || op === 'is_not_set') return null;
  if (op === 'contains' || op === 'not_contains') return 'text';
  if (op === 'in_last_days' || op === 'not_in_last_days') return 'dayCount';
  if (options) return 'options';
  if (type === 'timestamp' || type === 'date') return 'date';
  if (type === 'tags' || type === 'number') return type;
  return type === 'boolean' ? null : 'text';
}

export function listRuleValues({ value }: SegmentRule): string[] {
  if (Array.isArray(value)) return value;
  return value === null || value === undefined ? [] : [String(value)];
}

/** Returns the user text that says what `rule` still needs, or undefined if it is complete. */
export function findRuleError(
  rule: SegmentRule,
  definition: RuleFieldDefinition,
): string | undefined {
  const inputType = getInputType(definition, rule.op);
  if (inputType === null || definition.type === 'boolean') return undefined;
  const text = listRuleValues(rule)[0]?.trim() ?? '';
  return isValidInput(inputType, text) ? undefined : t(`segments:rules.incomplete.${inputType}`);
}

function isValidInput(inputType: RuleInputType, text: string): boolean {
  if (inputType === 'number') return NUMBER_PATTERN.test(text);
  if (inputType === 'dayCount') return DAY_COUNT_PATTERN.test(text);
  return text !== '';
}
