import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import type { AutomationProblem } from '@/services/api/generated';

import type { StepSummary } from './useStepSummary';

export const DRAG_DELAY_MS = 250;

// A long press that has a handler is not also a press, so releasing a drag opens nothing.
const DRAGGABLE_PROPS = { delayLongPress: DRAG_DELAY_MS, onLongPress: () => {} };

interface FlowCardProps extends StepSummary {
  badge?: ReactNode;
  problem?: AutomationProblem;
  isDraggable?: boolean;
  onPress: () => void;
}

export function FlowCard({
  icon,
  tone,
  title,
  detail,
  badge,
  problem,
  isDraggable = false,
  onPress,
}: FlowCardProps): ReactNode {
  const { t } = useTranslation('automations');
  return (
    <Card>
      <Touchable
        {...(isDraggable && DRAGGABLE_PROPS)}
        onPress={() => onPress()}
        className="flex-row items-center gap-3 px-3.5 py-3"
      >
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {/* Yoga ignores the basis of a row's only flexible child if it can also shrink. */}
          <View className="max-w-full grow basis-32 gap-0.5">
            <AppText variant="row" numberOfLines={5}>
              {title}
            </AppText>
            <AppText variant="secondary" numberOfLines={2}>
              {detail}
            </AppText>
          </View>
          {badge}
        </View>
        {!badge && <Icon name="chevron-forward" size={18} color="muted" />}
      </Touchable>
      {problem && (
        <AppText variant="secondary" color="red" role="alert" className="bg-red-tint px-3.5 py-2">
          {t(`problems.${problem.code}`)}
        </AppText>
      )}
    </Card>
  );
}
