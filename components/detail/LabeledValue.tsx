import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface LabeledValueProps {
  label: string;
  value: string;
  action?: ReactNode;
}

/** A caption above selectable text, for a RowGroup. */
export function LabeledValue({ label, value, action }: LabeledValueProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-3.5">
      <View className="flex-1 gap-0.5 py-3">
        <AppText variant="caption">{label}</AppText>
        <AppText selectable>{value}</AppText>
      </View>
      {action}
    </View>
  );
}
