import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useForm } from '@/hooks/useForm';
import { closeScreen } from '@/services/navigation';

import { type AutomationProps, AutomationLoader } from './AutomationLoader';
import { FlowCard } from './FlowCard';
import { TriggerFilterFields } from './TriggerFilterFields';
import { TRIGGER_STYLES, TRIGGER_TYPES, createTrigger } from './triggerTypes';
import { useAutomationUpdate } from './useAutomationUpdate';

export function TriggerScreen(): ReactNode {
  return (
    <AutomationLoader>{(automation) => <TriggerForm automation={automation} />}</AutomationLoader>
  );
}

function TriggerForm({ automation }: AutomationProps): ReactNode {
  const { t } = useTranslation(['automations', 'common']);
  const typeSheet = useDisclosure();
  const update = useAutomationUpdate(automation.id, { showsErrorInline: true });
  const form = useForm({
    initialValues: { trigger: automation.trigger },
    onSubmit: (values) => update.mutateAsync(values, { onSuccess: closeScreen }),
  });
  const { value: trigger, onChange: setTrigger } = form.bindField('trigger');

  return (
    <FormScreen
      form={form}
      title={t('trigger.title')}
      subtitle={automation.name}
      submitLabel={t('common:actions.save')}
    >
      <ErrorNotice error={update.error} />
      <Field label={t('trigger.title')} isLabelHidden hint={t('trigger.hint')} className="mt-1">
        <FlowCard
          {...TRIGGER_STYLES[trigger.type]}
          title={t(`triggers.${trigger.type}.title`)}
          detail={t('trigger.change')}
          onPress={typeSheet.onOpen}
        />
      </Field>
      <TriggerFilterFields trigger={trigger} onChange={setTrigger} />
      <ActionSheet
        {...typeSheet}
        title={t('trigger.choose')}
        actions={TRIGGER_TYPES.map((type) => ({
          ...TRIGGER_STYLES[type],
          label: t(`triggers.${type}.label`),
          onPress: () => type !== trigger.type && setTrigger(createTrigger(type)),
        }))}
      />
    </FormScreen>
  );
}
