import type { ContactSort, RuleSet, SegmentRule, Stage } from '@/services/api/generated';
import { STAGES } from '@/utils/stages';

export const SORTS = ['recent_activity', 'newest', 'oldest', 'name'] satisfies ContactSort[];
export const DEFAULT_SORT: ContactSort = 'recent_activity';
// The server collapses whitespace in tag names, so no name contains a line break.
const PARAM_SEPARATOR = '\n';

export interface ListFilter {
  segmentId?: string;
  stages: Stage[];
  tags: string[];
  followUpDue: boolean;
}

export type FilterParams = Partial<Record<keyof ListFilter, string>>;

export const EMPTY_FILTER: ListFilter = { stages: [], tags: [], followUpDue: false };

export function parseFilterParams({
  segmentId,
  stages,
  tags,
  followUpDue,
}: FilterParams): ListFilter {
  return {
    segmentId: segmentId || undefined,
    stages: STAGES.filter((stage) => stages?.split(PARAM_SEPARATOR).includes(stage)),
    tags: tags ? tags.split(PARAM_SEPARATOR) : [],
    followUpDue: followUpDue === 'true',
  };
}

export function buildFilterParams({
  segmentId,
  stages,
  tags,
  followUpDue,
}: ListFilter): FilterParams {
  return {
    segmentId,
    stages: stages.join(PARAM_SEPARATOR) || undefined,
    tags: tags.join(PARAM_SEPARATOR) || undefined,
    followUpDue: followUpDue ? 'true' : undefined,
  };
}

export function isFilterEmpty(filter: ListFilter): boolean {
  return !filter.segmentId && listFilterRules(filter).length === 0;
}

/**
 * Returns the rules that select what `filter` and `search` select, given the rules of the filter's
 * `segment`. Returns null if they add nothing to it, or if one flat list cannot express the result.
 */
export function convertFilterToRuleSet(
  filter: ListFilter,
  search: string,
  segment?: RuleSet,
): RuleSet | null {
  const filterRules = listFilterRules(filter);
  if (search !== '') filterRules.push({ field: 'search', op: 'contains', value: search });
  if (filterRules.length === 0) return null;
  if (!filter.segmentId) return { match: 'all', rules: filterRules };
  if (!segment || (segment.match === 'any' && segment.rules.length > 1)) return null;
  return { match: 'all', rules: [...segment.rules, ...filterRules] };
}

function listFilterRules({ stages, tags, followUpDue }: ListFilter): SegmentRule[] {
  const rules: SegmentRule[] = [];
  if (stages.length > 0) rules.push({ field: 'stage', op: 'is', value: stages });
  if (tags.length > 0) rules.push({ field: 'tag', op: 'is', value: tags });
  if (followUpDue) rules.push({ field: 'followUpDue', op: 'is' });
  return rules;
}
