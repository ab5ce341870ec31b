import type { SegmentRule } from '@/services/api/generated';

import {
  BUILT_IN_FIELD_TRAITS,
  type BuiltInRuleField,
  type RuleFieldDefinition,
} from '../ruleFields';
import { changeOperator, findRuleError } from '../rules';
import { summarizeRuleSet } from '../ruleSummary';

function defineField(
  field: BuiltInRuleField,
  label: string,
  options?: RuleFieldDefinition['options'],
): RuleFieldDefinition {
  return { ...BUILT_IN_FIELD_TRAITS[field], field, customFieldId: null, label, options };
}

const DEFINITIONS = [
  defineField('tag', 'Tag'),
  defineField('email', 'Email'),
  defineField('createdAt', 'Added'),
  defineField('hasBooked', 'Has booked', [{ value: 'type-1', label: 'Strategy session' }]),
];

function getDefinition(rule: SegmentRule) {
  return DEFINITIONS.find(({ field }) => field === rule.field)!;
}

it.each<[string, SegmentRule]>([
  ['Tag is not vip or coach', { field: 'tag', op: 'is_not', value: ['vip', 'coach'] }],
  ['Email is empty', { field: 'email', op: 'is_not_set' }],
  ['Added on Dec 1, 2026', { field: 'createdAt', op: 'is', value: '2026-12-01' }],
  ['Added in the last 30 days', { field: 'createdAt', op: 'in_last_days', value: 30 }],
  ['Hasn’t booked (Strategy session)', { field: 'hasBooked', op: 'is_not', value: ['type-1'] }],
  ['Has booked (No longer listed)', { field: 'hasBooked', op: 'is', value: ['archived-type'] }],
])('summarizes a rule as "%s"', (expected, rule) => {
  expect(summarizeRuleSet({ rules: [rule] }, getDefinition)).toBe(expected);
});

it.each<[SegmentRule, string | undefined]>([
  [{ field: 'tag', op: 'is', value: [] }, 'Choose at least one tag.'],
  [{ field: 'email', op: 'contains', value: ' ' }, 'Type what to look for.'],
  [{ field: 'createdAt', op: 'in_last_days', value: '0' }, 'Enter a number of days, such as 30.'],
  [{ field: 'hasBooked', op: 'is', value: null }, undefined],
])('finds what %j still needs', (rule, expected) => {
  expect(findRuleError(rule, getDefinition(rule))).toBe(expected);
});

it.each([
  ['before', '2026-12-01'],
  ['in_last_days', null],
] as const)('changes the operator from after to %s with the value %s', (op, expected) => {
  const rule: SegmentRule = { field: 'createdAt', op: 'after', value: '2026-12-01' };

  expect(changeOperator(rule, getDefinition(rule), op).value).toBe(expected);
});

it('joins rules into one sentence', () => {
  const rules: SegmentRule[] = [
    { field: 'tag', op: 'is', value: 'VIP' },
    { field: 'hasBooked', op: 'is' },
  ];

  expect(summarizeRuleSet({ match: 'any', rules }, getDefinition)).toBe(
    'Tag is VIP, or has booked',
  );
});
