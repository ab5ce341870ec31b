import type { IconName } from '@/components/common/Icon';
import type { RuleField, RuleOperator } from '@/services/api/generated';
import type { Option } from '@/utils/options';

export const RULE_FIELD_GROUPS = ['profile', 'activity', 'dates', 'custom'] as const;

const TEXT_OPERATORS = [
  'is',
  'is_not',
  'contains',
  'not_contains',
  'is_set',
  'is_not_set',
] as const;
const DAY_OPERATORS = [
  'after',
  'not_after',
  'before',
  'not_before',
  'in_last_days',
  'not_in_last_days',
  'is',
  'is_not',
] as const;

/** A new rule starts with the first operator of its field's type. */
export const OPERATORS_BY_FIELD_TYPE = {
  tags: ['is', 'is_not'],
  stage: ['is', 'is_not'],
  boolean: ['is', 'is_not'],
  choice: TEXT_OPERATORS,
  text: TEXT_OPERATORS,
  address: ['is_set', 'is_not_set', 'contains', 'not_contains'],
  search: ['contains', 'not_contains'],
  number: [
    'is',
    'is_not',
    'greater_than',
    'not_greater_than',
    'less_than',
    'not_less_than',
    'is_set',
    'is_not_set',
  ],
  timestamp: DAY_OPERATORS,
  date: [...DAY_OPERATORS, 'is_set', 'is_not_set'],
} as const satisfies Record<string, readonly RuleOperator[]>;

interface RuleFieldTraits {
  type: keyof typeof OPERATORS_BY_FIELD_TYPE;
  group: (typeof RULE_FIELD_GROUPS)[number];
  icon: IconName;
}

export interface RuleFieldDefinition extends RuleFieldTraits {
  field: RuleField;
  customFieldId: string | null;
  label: string;
  /** The values to choose from. For a boolean field they are optional, and narrow it. */
  options?: Option<string>[];
}

export type BuiltInRuleField = Exclude<RuleField, 'customField'>;

export const BUILT_IN_FIELD_TRAITS: Record<BuiltInRuleField, RuleFieldTraits> = {
  tag: { type: 'tags', group: 'profile', icon: 'pricetag-outline' },
  stage: { type: 'stage', group: 'profile', icon: 'flag-outline' },
  source: { type: 'choice', group: 'profile', icon: 'funnel-outline' },
  email: { type: 'address', group: 'profile', icon: 'mail-outline' },
  phone: { type: 'address', group: 'profile', icon: 'call-outline' },
  firstName: { type: 'text', group: 'profile', icon: 'person-outline' },
  lastName: { type: 'text', group: 'profile', icon: 'person-outline' },
  search: { type: 'search', group: 'profile', icon: 'search-outline' },
  hasBooked: { type: 'boolean', group: 'activity', icon: 'calendar-outline' },
  hasPaid: { type: 'boolean', group: 'activity', icon: 'card-outline' },
  submittedForm: { type: 'boolean', group: 'activity', icon: 'clipboard-outline' },
  enrolledInCourse: { type: 'boolean', group: 'activity', icon: 'school-outline' },
  completedLesson: { type: 'boolean', group: 'activity', icon: 'checkmark-circle-outline' },
  completedCourse: { type: 'boolean', group: 'activity', icon: 'trophy-outline' },
  followUpDue: { type: 'boolean', group: 'activity', icon: 'alarm-outline' },
  emailOptOut: { type: 'boolean', group: 'activity', icon: 'ban-outline' },
  smsOptOut: { type: 'boolean', group: 'activity', icon: 'ban-outline' },
  createdAt: { type: 'timestamp', group: 'dates', icon: 'person-add-outline' },
  lastActivityAt: { type: 'timestamp', group: 'dates', icon: 'pulse-outline' },
  stageChangedAt: { type: 'timestamp', group: 'dates', icon: 'swap-horizontal-outline' },
  followUpOn: { type: 'date', group: 'dates', icon: 'alarm-outline' },
};
