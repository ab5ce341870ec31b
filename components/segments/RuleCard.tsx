import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { SelectButton } from '@/components/form/SelectButton';
import { useDisclosure } from '@/hooks/useDisclosure';

import { OPERATORS_BY_FIELD_TYPE } from './ruleFields';
import { RuleFieldSheet } from './RuleFieldSheet';
import { changeOperator, getInputType } from './rules';
import { formatOperator } from './ruleSummary';
import { RuleValueInput, type RuleValueInputProps } from './RuleValueInput';

// The operator takes the spare width, so that the fields of all cards align. Alone, each fills its line.
const FIELD_CLASS_NAME = 'min-w-[48%] max-w-full grow';
const OPERATOR_CLASS_NAME = 'max-w-full grow-[100]';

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
            className={FIELD_CLASS_NAME}
          />
          <SelectButton
            label={t('rules.operator')}
            text={formatOperator(definition, rule.op)}
            onPress={operatorSheet.onOpen}
            className={OPERATOR_CLASS_NAME}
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
              trailing={
                getInputType(definition, op) === 'dayCount' && (
                  <AppText variant="secondary">{t('rules.dayCountHint')}</AppText>
                )
              }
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
