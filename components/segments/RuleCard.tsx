import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';

import { OPERATORS_BY_FIELD_TYPE } from './ruleFields';
import { RuleFieldSheet } from './RuleFieldSheet';
import { changeOperator } from './rules';
import { formatOperator } from './ruleSummary';
import { RuleValueInput, type RuleValueInputProps } from './RuleValueInput';

interface RuleCardProps extends RuleValueInputProps {
  position: number;
  onRemove: () => void;
}

export function RuleCard({ position, onRemove, ...input }: RuleCardProps): ReactNode {
  const { t } = useTranslation('segments');
  const { definition, value: rule, onChange } = input;
  const fieldSheet = useDisclosure();
  const operatorSheet = useDisclosure();
  return (
    <Card className="gap-1 p-3">
      <View className="-mr-3 flex-row">
        <View className="flex-1 flex-row flex-wrap gap-2">
          <SelectButton
            label={t('rules.field')}
            text={definition.label}
            onPress={fieldSheet.onOpen}
          />
          <SelectButton
            label={t('rules.operator')}
            text={formatOperator(definition, rule.op)}
            onPress={operatorSheet.onOpen}
          />
        </View>
        <IconButton icon="close" label={t('rules.remove', { position })} onPress={onRemove} />
      </View>
      <RuleValueInput {...input} />
      <RuleFieldSheet {...fieldSheet} onCreate={onChange} />
      <Sheet {...operatorSheet} title={definition.label}>
        <RowGroup>
          {OPERATORS_BY_FIELD_TYPE[definition.type].map((op) => (
            <ChoiceRow
              key={op}
              title={formatOperator(definition, op)}
              isSelected={op === rule.op}
              onPress={() => {
                operatorSheet.onClose();
                onChange(changeOperator(rule, definition, op));
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </Card>
  );
}

interface SelectButtonProps {
  label: string;
  text: string;
  onPress: () => void;
}

/** Takes its width from `text`, where two SelectFields in a row would truncate it. */
function SelectButton({ label, text, onPress }: SelectButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      className="min-h-11 min-w-[42%] max-w-full grow flex-row items-center justify-between gap-1.5 rounded-input bg-input px-3"
    >
      <AppText variant="row" numberOfLines={1} className="shrink">
        {text}
      </AppText>
      <Icon name="chevron-down" size={16} color="muted" />
    </Touchable>
  );
}
