import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/Screen';
import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { summarizeRuleSet } from '@/components/segments/ruleSummary';
import { useRuleFields } from '@/components/segments/useRuleFields';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { showToast } from '@/services/toast';

import type { AutomationProps } from './AutomationLoader';
import { FlowCard } from './FlowCard';
import { SetupNotices } from './SetupNotices';
import { StepSequence } from './StepSequence';
import { moveStep } from './stepTree';
import { type Insertion, StepTypeSheet } from './StepTypeSheet';
import { summarizeFilter } from './triggerTypes';
import { useAutomationUpdate } from './useAutomationUpdate';

export function FlowEditor({ automation }: AutomationProps): ReactNode {
  const { t } = useTranslation('automations');
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const pullToRefresh = usePullToRefresh();
  const reordering = useAutomationUpdate(automation.id);
  const [insertion, setInsertion] = useState<Insertion | null>(null);
  const { id, trigger, problems } = automation;
  const steps = (reordering.isPending && reordering.variables.steps) || automation.steps;

  return (
    <>
      <Animated.ScrollView
        ref={scrollView}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        contentContainerStyle={{ padding: 16, paddingTop: 12 }}
      >
        <SetupNotices steps={steps} />
        <FlowCard
          icon="flash"
          tone="violet"
          title={t(`triggers.${trigger.type}.title`)}
          detail={summarizeFilter(automation)}
          problem={problems.find(({ code }) => code === 'trigger_record_deleted')}
          onPress={() => router.push(`/automations/${id}/trigger`)}
        />
        <StepSequence
          automation={automation}
          steps={steps}
          listKey={{}}
          depth={0}
          scrollView={scrollView}
          onInsert={setInsertion}
          onMove={(stepId, toIndex) =>
            reordering.mutate({ steps: moveStep(steps, stepId, toIndex) })
          }
        />
        <ExitConditionCard automation={automation} />
        {steps.length > 1 && (
          <AppText variant="caption" className="mt-3 text-center">
            {t('builder.dragHint')}
          </AppText>
        )}
      </Animated.ScrollView>
      <ScreenFooter>
        <TestRunButton automation={automation} />
        <Button
          label={t('builder.addStep')}
          icon="add"
          onPress={() => setInsertion({ listKey: {}, index: steps.length, depth: 0 })}
        />
      </ScreenFooter>
      <StepTypeSheet automationId={id} insertion={insertion} onClose={() => setInsertion(null)} />
    </>
  );
}

function ExitConditionCard({ automation: { id, exitCondition } }: AutomationProps): ReactNode {
  const { t } = useTranslation('automations');
  const { getDefinition } = useRuleFields();
  return (
    <View className="mt-5">
      <FlowCard
        icon="exit"
        tone={exitCondition ? 'pink' : 'slate'}
        title={t(exitCondition ? 'exit.cardTitle' : 'exit.title')}
        detail={exitCondition ? summarizeRuleSet(exitCondition, getDefinition) : t('exit.none')}
        onPress={() => router.push(`/automations/${id}/exit`)}
      />
    </View>
  );
}

function TestRunButton({ automation: { id, problems } }: AutomationProps): ReactNode {
  const { t } = useTranslation('automations');
  const picker = useDisclosure();

  function chooseContact(): void {
    if (problems[0]) showToast({ message: t(`problems.${problems[0].code}`), isError: true });
    else picker.onOpen();
  }

  return (
    <>
      <Button
        label={t('test.title')}
        icon="play-outline"
        variant="secondary"
        onPress={chooseContact}
      />
      <ContactPickerSheet
        {...picker}
        title={t('test.chooseContact')}
        onSelect={(contact) => router.push(`/automations/${id}/test-run?contactId=${contact.id}`)}
      />
    </>
  );
}
