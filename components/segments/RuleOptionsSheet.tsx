import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Notice } from '@/components/common/Notice';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { toggleItem } from '@/utils/arrays';

import type { RuleFieldDefinition } from './ruleFields';
import { getOptionLabel } from './ruleSummary';

interface RuleOptionsSheetProps extends SheetControl {
  definition: RuleFieldDefinition;
  values: string[];
  onChange: (values: string[]) => void;
}

export function RuleOptionsSheet({
  isOpen,
  onClose,
  definition,
  values,
  onChange,
}: RuleOptionsSheetProps): ReactNode {
  const { t } = useTranslation(['segments', 'common']);
  const offeredValues = definition.options?.map((option) => option.value) ?? [];
  // A saved value that is no longer offered is listed so that it can be deselected.
  const listedValues = [...new Set([...offeredValues, ...values])];
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={definition.label}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      {listedValues.length === 0 ? (
        <Notice tone="slate" icon="information-circle-outline" message={t('rules.noOptions')} />
      ) : (
        <RowGroup>
          {listedValues.map((value) => (
            <ChoiceRow
              key={value}
              role="checkbox"
              title={getOptionLabel(definition, value)}
              isSelected={values.includes(value)}
              onPress={() => onChange(toggleItem(values, value))}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
