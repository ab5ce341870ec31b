import type { SegmentRule } from '@/services/api/generated';

import {
  buildFilterParams,
  convertFilterToRuleSet,
  EMPTY_FILTER,
  type ListFilter,
  parseFilterParams,
} from '../listFilter';

const SEGMENT_FILTER: ListFilter = { ...EMPTY_FILTER, segmentId: 'segment-1', tags: ['vip'] };
const SEGMENT_RULES: SegmentRule[] = [
  { field: 'hasPaid', op: 'is' },
  { field: 'hasBooked', op: 'is' },
];

it('restores a filter from its route params', () => {
  const filter: ListFilter = {
    stages: ['new', 'lost'],
    tags: ['Paris, 2026', 'vip'],
    followUpDue: true,
  };

  expect(parseFilterParams(buildFilterParams(filter))).toEqual(filter);
});

it('drops an unknown stage in a link', () => {
  expect(parseFilterParams({ stages: 'won' })).toEqual(EMPTY_FILTER);
});

it('appends the criteria to the rules of a match-all segment', () => {
  const ruleSet = convertFilterToRuleSet(SEGMENT_FILTER, '', {
    match: 'all',
    rules: SEGMENT_RULES,
  });

  expect(ruleSet?.rules).toEqual([...SEGMENT_RULES, { field: 'tag', op: 'is', value: ['vip'] }]);
});

it('converts the search text to a rule', () => {
  const ruleSet = convertFilterToRuleSet(EMPTY_FILTER, 'ann lee');

  expect(ruleSet?.rules).toEqual([{ field: 'search', op: 'contains', value: 'ann lee' }]);
});

it('returns null for criteria on top of a match-any segment', () => {
  expect(
    convertFilterToRuleSet(SEGMENT_FILTER, '', { match: 'any', rules: SEGMENT_RULES }),
  ).toBeNull();
});
