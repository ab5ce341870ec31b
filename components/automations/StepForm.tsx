import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/form/FormScreen';
import { useRuleFields } from '@/components/segments/useRuleFields';
import { type Form, useForm } from '@/hooks/useForm';
import { closeScreen } from '@/services/navigation';

import type { AutomationProps } from './AutomationLoader';
import { StepMenu } from './StepMenu';
import { type Step, type StepListKey, findStepLocation, removeStep, upsertStep } from './stepTree';
import { STEP_STYLES } from './stepTypes';
import { validateStep } from './stepValidation';
import { useAutomationUpdate } from './useAutomationUpdate';

interface StepFormProps<EditedStep extends Step> extends AutomationProps {
  step: EditedStep;
  children: (form: Form<EditedStep['config']>) => ReactNode;
}

/** The form of a step's config. The route's parameters say where a new step is inserted. */
export function StepForm<EditedStep extends Step>({
  automation,
  step,
  children,
}: StepFormProps<EditedStep>): ReactNode {
  const { t } = useTranslation('automations');
  const { branchId, path, index } = useLocalSearchParams<StepListKey & { index?: string }>();
  const { getDefinition } = useRuleFields();
  const update = useAutomationUpdate(automation.id, { showsErrorInline: true });
  const deletion = useAutomationUpdate(automation.id);
  const location = findStepLocation(automation.steps, step.id);
  const form = useForm<EditedStep['config']>({
    initialValues: step.config,
    validate: (config) => validateStep(buildStep(config), getDefinition),
    onSubmit: (config) => {
      const steps = upsertStep(
        automation.steps,
        buildStep(config),
        { branchId, path },
        Number(index),
      );
      return update.mutateAsync({ steps }, { onSuccess: closeScreen });
    },
  });

  function buildStep(config: EditedStep['config']): EditedStep {
    return { ...step, config };
  }

  return (
    <FormScreen
      form={{ ...form, dirty: form.dirty && !deletion.isPending && !deletion.isSuccess }}
      title={t(`steps.${step.type}.label`)}
      subtitle={automation.name}
      headerActions={
        location && (
          <StepMenu
            automation={automation}
            location={location}
            onDelete={() =>
              deletion.mutate(
                { steps: removeStep(automation.steps, location) },
                { onSuccess: closeScreen },
              )
            }
          />
        )
      }
      submitLabel={t('step.save')}
    >
      <ErrorNotice error={update.error} />
      <Card className="mt-1 flex-row items-center gap-3 px-3.5 py-3">
        <IconTile {...STEP_STYLES[step.type]} />
        <AppText variant="secondary" className="flex-1">
          {t(`steps.${step.type}.hint`)}
        </AppText>
      </Card>
      {children(form)}
      {automation.runCounts.active > 0 && (
        <Notice
          tone="blue"
          icon="information-circle-outline"
          message={t('step.versionHint', { count: automation.runCounts.active })}
        />
      )}
    </FormScreen>
  );
}
