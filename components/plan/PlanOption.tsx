import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { Plan } from '@/services/device/billing';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isCurrent: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, isCurrent, onSelect }: PlanOptionProps): ReactNode {
  const { t } = useTranslation('device', { keyPrefix: 'plan' });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-card p-3.5 ${isSelected ? 'border-accent' : 'border-border'}`}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'blue' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="row">{plan.name}</AppText>
          {isCurrent && <Badge label={t('current')} tone="green" />}
        </View>
        <AppText variant="secondary">{plan.description}</AppText>
      </View>
      <View className="items-end">
        <AppText variant="heading">{plan.priceText}</AppText>
        <AppText variant="caption">{t(`periods.${plan.period}`)}</AppText>
      </View>
    </Touchable>
  );
}
