import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface LabeledValueProps {
  label: string;
  value: string;
  isSelectable?: boolean;
  action?: ReactNode;
}

/** A caption above text, for a RowGroup. */
export function LabeledValue({
  label,
  value,
  isSelectable = true,
  action,
}: LabeledValueProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-3.5">
      <View className="flex-1 gap-0.5 py-3">
        <AppText variant="caption">{label}</AppText>
        <AppText selectable={isSelectable}>{value}</AppText>
      </View>
      {action}
    </View>
  );
}
