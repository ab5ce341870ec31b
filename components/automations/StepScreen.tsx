import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailEditor } from '@/components/messageEditor/EmailEditor';
import { TextMessageEditor } from '@/components/messageEditor/TextMessageEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { listStageOptions } from '@/utils/stages';

import { type AutomationProps, AutomationLoader } from './AutomationLoader';
import { ChoiceList } from './ChoiceList';
import { ConditionField } from './ConditionField';
import { DurationField } from './DurationField';
import { CourseChoices } from './RecordChoices';
import { StepForm } from './StepForm';
import { type Step, findStepLocation } from './stepTree';
import { STEP_TYPES, createStep } from './stepTypes';
import { TagField } from './TagField';

/** Edits the step with `stepId`, or a new step of `type` if there is none. */
export function StepScreen(): ReactNode {
  const { stepId, type } = useLocalSearchParams<{ stepId: string; type?: string }>();
  const newType = STEP_TYPES.find((stepType) => stepType === type);
  return (
    <AutomationLoader>
      {(automation) => (
        <StepEditor
          automation={automation}
          initialStep={
            findStepLocation(automation.steps, stepId)?.step ??
            (newType && createStep(newType, stepId))
          }
        />
      )}
    </AutomationLoader>
  );
}

function StepEditor({
  automation,
  initialStep,
}: AutomationProps & { initialStep?: Step }): ReactNode {
  const { t } = useTranslation('automations');
  // The screen stays mounted while it closes after the step's deletion.
  const [step] = useState(initialStep);

  switch (step?.type) {
    case 'send_email':
      return (
        <StepForm automation={automation} step={step}>
          {(form) => (
            <EmailEditor subject={form.bindField('subject')} body={form.bindField('body')} />
          )}
        </StepForm>
      );
    case 'send_text':
      return (
        <StepForm automation={automation} step={step}>
          {(form) => <TextMessageEditor body={form.bindField('body')} />}
        </StepForm>
      );
    case 'wait':
      return (
        <StepForm automation={automation} step={step}>
          {(form) => <DurationField {...form.bindField('durationMin')} />}
        </StepForm>
      );
    case 'branch':
      return (
        <StepForm automation={automation} step={step}>
          {(form) => <ConditionField {...form.bindField('condition')} />}
        </StepForm>
      );
    case 'add_tag':
    case 'remove_tag':
      return (
        <StepForm automation={automation} step={step}>
          {(form) => <TagField {...form.bindField('tag')} placeholder={t('fields.chooseTag')} />}
        </StepForm>
      );
    case 'move_stage':
      return (
        <StepForm automation={automation} step={step}>
          {(form) => (
            <ChoiceList
              {...form.bindField('stage')}
              label={t('fields.stage')}
              options={listStageOptions()}
            />
          )}
        </StepForm>
      );
    case 'grant_course':
      return (
        <StepForm automation={automation} step={step}>
          {(form) => <CourseChoices {...form.bindField('courseId')} />}
        </StepForm>
      );
    default:
      return <NotFoundScreen />;
  }
}
