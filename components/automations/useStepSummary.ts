import { useTranslation } from 'react-i18next';

import { MARKETING_MERGE_FIELDS } from '@/components/messageEditor/mergeFields';
import { summarizeRuleSet } from '@/components/segments/ruleSummary';
import { useRuleFields } from '@/components/segments/useRuleFields';
import { useAllPages } from '@/hooks/useAllPages';
import { listCoursesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDuration } from '@/utils/dates';
import { substituteMergeFields } from '@/utils/mergeFields';

import type { Step } from './stepTree';
import { STEP_STYLES, type TileStyle } from './stepTypes';

export interface StepSummary extends TileStyle {
  title: string;
  detail?: string;
}

/** Returns a function that describes a step in plain language. */
export function useStepSummary(): (step: Step) => StepSummary {
  const { t } = useTranslation(['automations', 'contacts', 'campaigns']);
  const { getDefinition } = useRuleFields();
  const courses = useAllPages(listCoursesOptions()).data;
  const fieldLabels = Object.fromEntries(
    MARKETING_MERGE_FIELDS.map((name) => [
      name,
      `[${t(`campaigns:messageEditor.fields.${name}`)}]`,
    ]),
  );

  function getWording(step: Step): Partial<StepSummary> {
    switch (step.type) {
      case 'send_email':
        return { detail: substituteMergeFields(step.config.subject, fieldLabels) };
      case 'send_text':
        return { detail: substituteMergeFields(step.config.body, fieldLabels) };
      case 'wait':
        return { title: t('summary.wait', { duration: formatDuration(step.config.durationMin) }) };
      case 'branch': {
        const condition = summarizeRuleSet(step.config.condition, getDefinition);
        return step.config.condition.rules.length > 0
          ? { title: t('summary.branch', { condition }) }
          : {};
      }
      case 'add_tag':
      case 'remove_tag':
        return { detail: step.config.tag ?? undefined };
      case 'move_stage':
        return { title: t('summary.stage', { stage: t(`contacts:stages.${step.config.stage}`) }) };
      case 'grant_course':
        return { detail: courses?.find(({ id }) => id === step.config.courseId)?.title };
    }
  }

  return (step) => ({
    ...STEP_STYLES[step.type],
    title: t(`steps.${step.type}.label`),
    ...getWording(step),
  });
}
