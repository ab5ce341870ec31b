import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AddButton } from '@/components/common/AddButton';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import type { ScrollViewRef } from '@/components/common/Screen';
import { SortableList } from '@/components/common/SortableList';
import { Touchable } from '@/components/common/Touchable';
import type { BranchStepOutput } from '@/services/api/generated';

import type { AutomationProps } from './AutomationLoader';
import { DRAG_DELAY_MS } from './FlowCard';
import { StepCard } from './StepCard';
import { BRANCH_PATHS, type Step, type StepListKey } from './stepTree';
import type { Insertion } from './StepTypeSheet';
import { useStepSummary } from './useStepSummary';

interface StepSequenceProps extends AutomationProps {
  steps: Step[];
  listKey: StepListKey;
  depth: number;
  scrollView: ScrollViewRef;
  onInsert: (insertion: Insertion) => void;
  onMove: (stepId: string, toIndex: number) => void;
}

/** The top-level steps, or one path of a branch. Holding a card drags it within its sequence. */
export function StepSequence(props: StepSequenceProps): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'builder' });
  const { automation, steps, listKey, depth, scrollView, onInsert, onMove } = props;
  const summarizeStep = useStepSummary();
  const isTopLevel = depth === 0;

  if (steps.length === 0)
    return (
      isTopLevel && (
        <>
          <View className="h-5 w-0.5 self-center bg-outline" />
          <AddButton
            label={t('addFirstStep')}
            onPress={() => onInsert({ listKey, index: 0, depth })}
          />
        </>
      )
    );

  return (
    <SortableList
      items={steps}
      getKey={({ id }) => id}
      rowGap={0}
      dragActivationDelay={DRAG_DELAY_MS}
      scrollableRef={scrollView}
      reorderTriggerOrigin="touch"
      enableActiveItemSnap={false}
      itemsLayoutTransitionMode="reorder"
      onReorder={(_steps, { key, toIndex }) => onMove(key, toIndex)}
      renderItem={(step, index) => (
        <View>
          {(isTopLevel || index > 0) && (
            <Connector
              label={t('insertBefore', { title: summarizeStep(step).title })}
              onPress={() => onInsert({ listKey, index, depth })}
            />
          )}
          <Sortable.Handle>
            <StepCard automation={automation} step={step} />
          </Sortable.Handle>
          {step.type === 'branch' && <BranchPaths {...props} branch={step} depth={depth + 1} />}
        </View>
      )}
    />
  );
}

function BranchPaths({
  branch,
  ...props
}: StepSequenceProps & { branch: BranchStepOutput }): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'builder' });
  const { depth, onInsert } = props;
  return (
    <View className={`border-l-2 border-outline ${depth === 1 ? 'ml-5 pl-3.5' : 'ml-2.5 pl-2'}`}>
      {BRANCH_PATHS.map((path) => {
        const steps = branch.config[path];
        const listKey = { branchId: branch.id, path };
        return (
          <View key={path}>
            <View className="flex-row items-center gap-2">
              <Badge label={t(`${path}.label`)} tone={path === 'yesSteps' ? 'green' : 'slate'} />
              <AppText variant="caption" className="flex-1">
                {steps.length === 0 && t('emptyPath')}
              </AppText>
              <IconButton
                icon="add-circle-outline"
                color="blue"
                label={t(`${path}.add`)}
                onPress={() => onInsert({ listKey, index: steps.length, depth })}
              />
            </View>
            <StepSequence {...props} steps={steps} listKey={listKey} />
          </View>
        );
      })}
    </View>
  );
}

/** The line between two cards. Its press target overlaps both, to be 44 points tall. */
function Connector({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="z-10 -my-2 h-11 w-11 items-center justify-center self-center"
    >
      <View className="absolute h-7 w-0.5 bg-outline" />
      <View className="h-5 w-5 items-center justify-center rounded-full border border-outline bg-card">
        <Icon name="add" size={14} color="blue" />
      </View>
    </Touchable>
  );
}
