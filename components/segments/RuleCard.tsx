import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { SelectButton } from '@/components/form/SelectButton';
import { useDisclosure } from '@/hooks/useDisclosure';

import { OPERATORS_BY_FIELD_TYPE } from './ruleFields';
import { RuleFieldSheet } from './RuleFieldSheet';
import { changeOperator } from './rules';
import { formatOperator } from './ruleSummary';
import { RuleValueInput, type RuleValueInputProps } from './RuleValueInput';

const SELECT_CLASS_NAME = 'min-w-[42%] max-w-full grow';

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
            className={SELECT_CLASS_NAME}
          />
          <SelectButton
            label={t('rules.operator')}
            text={formatOperator(definition, rule.op)}
            onPress={operatorSheet.onOpen}
            className={SELECT_CLASS_NAME}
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
