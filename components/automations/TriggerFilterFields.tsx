import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listStageOptions } from '@/utils/stages';

import { ChoiceList } from './ChoiceList';
import { BookingTypeChoices, CourseChoices, FormChoices, LessonChoices } from './RecordChoices';
import { TagField } from './TagField';
import type { Trigger } from './triggerTypes';

const PURPOSES = ['booking', 'package', 'course', 'checkout'] as const;

interface TriggerFilterFieldsProps {
  trigger: Trigger;
  onChange: (trigger: Trigger) => void;
}

export function TriggerFilterFields({ trigger, onChange }: TriggerFilterFieldsProps): ReactNode {
  const { t } = useTranslation('automations');
  const { type, filter } = trigger;
  const anyLabel = t(`triggers.${type}.any`);
  const anyOption = { value: null, label: anyLabel };

  switch (type) {
    case 'form_submitted':
      return (
        <FormChoices
          anyLabel={anyLabel}
          value={filter.formId}
          onChange={(formId) => onChange({ type, filter: { formId } })}
        />
      );
    case 'tag_added':
      return (
        <TagField
          placeholder={anyLabel}
          value={filter.tag}
          onChange={(tag) => onChange({ type, filter: { tag } })}
        />
      );
    case 'stage_changed':
      return (
        <ChoiceList
          label={t('fields.stage')}
          options={[anyOption, ...listStageOptions()]}
          value={filter.stage}
          onChange={(stage) => onChange({ type, filter: { stage } })}
        />
      );
    case 'payment_succeeded':
      return (
        <ChoiceList
          label={t('fields.purpose')}
          options={[
            anyOption,
            ...PURPOSES.map((value) => ({ value, label: t(`purposes.${value}`) })),
          ]}
          value={filter.purpose}
          onChange={(purpose) => onChange({ type, filter: { purpose } })}
        />
      );
    case 'lesson_completed':
      return (
        <>
          <CourseChoices
            anyLabel={t('fields.anyCourse')}
            value={filter.courseId}
            onChange={(courseId) => onChange({ type, filter: { courseId, lessonId: null } })}
          />
          {filter.courseId && (
            <LessonChoices
              courseId={filter.courseId}
              anyLabel={anyLabel}
              value={filter.lessonId}
              onChange={(lessonId) => onChange({ type, filter: { ...filter, lessonId } })}
            />
          )}
        </>
      );
    default:
      return (
        <BookingTypeChoices
          anyLabel={anyLabel}
          value={filter.bookingTypeId}
          onChange={(bookingTypeId) => onChange({ type, filter: { bookingTypeId } })}
        />
      );
  }
}
