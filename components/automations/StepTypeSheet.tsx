import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { createId } from '@/utils/ids';

import { MAX_BRANCH_DEPTH, type StepListKey } from './stepTree';
import { STEP_STYLES, STEP_TYPES, type StepType } from './stepTypes';

/** Where a new step goes. `depth` is the number of branches around it. */
export interface Insertion {
  listKey: StepListKey;
  index: number;
  depth: number;
}

interface StepTypeSheetProps {
  automationId: string;
  insertion: Insertion | null;
  onClose: () => void;
}

export function StepTypeSheet({ automationId, insertion, onClose }: StepTypeSheetProps): ReactNode {
  const { t } = useTranslation('automations');
  const canBranch = insertion?.depth !== MAX_BRANCH_DEPTH;

  function openNewStep(type: StepType): void {
    router.push({
      pathname: '/automations/[id]/step',
      params: {
        id: automationId,
        stepId: createId(),
        type,
        index: insertion?.index,
        ...insertion?.listKey,
      },
    });
  }

  return (
    <ActionSheet
      isOpen={insertion !== null}
      onClose={onClose}
      title={t('builder.chooseStep')}
      actions={STEP_TYPES.filter((type) => canBranch || type !== 'branch').map((type) => ({
        ...STEP_STYLES[type],
        label: t(`steps.${type}.label`),
        onPress: () => openNewStep(type),
      }))}
    />
  );
}
