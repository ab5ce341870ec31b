import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CUSTOM_FIELD_STYLES } from '@/components/customFields/customFieldStyles';
import { useAllPages } from '@/hooks/useAllPages';
import { useCustomFields } from '@/hooks/useCustomFields';
import type { CustomFieldResponse, SegmentRule } from '@/services/api/generated';
import {
  listBookingTypesOptions,
  listContactSourcesOptions,
  listFormsOptions,
  listCoursesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { Option } from '@/utils/options';
import { listStageOptions } from '@/utils/stages';

import {
  BUILT_IN_FIELD_TRAITS,
  type BuiltInRuleField,
  type RuleFieldDefinition,
} from './ruleFields';

const BUILT_IN_FIELDS = Object.keys(BUILT_IN_FIELD_TRAITS) as BuiltInRuleField[];

interface RuleFields {
  definitions: RuleFieldDefinition[];
  getDefinition: (rule: SegmentRule) => RuleFieldDefinition;
}

/** The fields that rules can test in this workspace, its custom fields included. */
export function useRuleFields(): RuleFields {
  const { t } = useTranslation('segments');
  const optionsByField = useBuiltInOptions();
  const customFields = useCustomFields();
  const definitions: RuleFieldDefinition[] = [
    ...BUILT_IN_FIELDS.map((field) => ({
      ...BUILT_IN_FIELD_TRAITS[field],
      field,
      customFieldId: null,
      label: t(`rules.fields.${field}`),
      options: optionsByField[field],
    })),
    ...(customFields ?? []).map(defineCustomField),
  ];

  function getDefinition({ field, customFieldId = null }: SegmentRule): RuleFieldDefinition {
    const definition = definitions.find(
      (other) => other.field === field && other.customFieldId === customFieldId,
    );
    const label = t(customFields ? 'rules.deletedField' : 'rules.fields.customField');
    return (
      definition ?? { field, customFieldId, label, type: 'text', group: 'custom', icon: 'help' }
    );
  }

  return { definitions, getDefinition };
}

function useBuiltInOptions(): Partial<Record<BuiltInRuleField, Option<string>[]>> {
  const courses = useAllPages(listCoursesOptions()).data ?? [];
  const courseOptions = courses.map(({ id, title }) => ({ value: id, label: title }));
  return {
    stage: listStageOptions(),
    source: listTextOptions(useQuery(listContactSourcesOptions()).data?.items),
    hasBooked: listRecordOptions(useAllPages(listBookingTypesOptions()).data),
    submittedForm: listRecordOptions(useAllPages(listFormsOptions()).data),
    enrolledInCourse: courseOptions,
    completedLesson: courseOptions,
    completedCourse: courseOptions,
  };
}

function defineCustomField({ id, name, type, options }: CustomFieldResponse): RuleFieldDefinition {
  return {
    field: 'customField',
    customFieldId: id,
    label: name,
    type,
    group: 'custom',
    icon: CUSTOM_FIELD_STYLES[type].icon,
    options: type === 'choice' ? listTextOptions(options) : undefined,
  };
}

function listTextOptions(texts: string[] = []): Option<string>[] {
  return texts.map((text) => ({ value: text, label: text }));
}

function listRecordOptions(records: { id: string; name: string }[] = []): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
