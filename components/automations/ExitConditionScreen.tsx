import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useRuleFields } from '@/components/segments/useRuleFields';
import { useForm } from '@/hooks/useForm';
import type { RuleSet } from '@/services/api/generated';
import { closeScreen } from '@/services/navigation';

import { type AutomationProps, AutomationLoader } from './AutomationLoader';
import { ConditionField } from './ConditionField';
import { validateCondition } from './stepValidation';
import { useAutomationUpdate } from './useAutomationUpdate';

export function ExitConditionScreen(): ReactNode {
  return (
    <AutomationLoader>
      {(automation) => <ExitConditionForm automation={automation} />}
    </AutomationLoader>
  );
}

function ExitConditionForm({ automation }: AutomationProps): ReactNode {
  const { t } = useTranslation(['automations', 'common']);
  const { getDefinition } = useRuleFields();
  const update = useAutomationUpdate(automation.id);
  const form = useForm<{ isEnabled: boolean; condition: RuleSet }>({
    initialValues: {
      isEnabled: Boolean(automation.exitCondition),
      condition: automation.exitCondition ?? { rules: [{ field: 'hasPaid', op: 'is' }] },
    },
    validate: ({ isEnabled, condition }) =>
      isEnabled ? validateCondition(condition, getDefinition) : {},
    onSubmit: ({ isEnabled, condition }) =>
      update.mutateAsync(
        { exitCondition: isEnabled ? condition : null },
        { onSuccess: closeScreen },
      ),
  });
  return (
    <FormScreen
      form={form}
      title={t('exit.title')}
      subtitle={automation.name}
      submitLabel={t('common:actions.save')}
    >
      <Card className="mt-1">
        <SwitchRow
          {...form.bindField('isEnabled')}
          label={t('exit.switch')}
          subtitle={t('exit.hint')}
        />
      </Card>
      {form.values.isEnabled && <ConditionField {...form.bindField('condition')} />}
    </FormScreen>
  );
}
