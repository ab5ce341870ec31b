import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { Field } from '@/components/form/Field';
import type { SegmentRule } from '@/services/api/generated';

import { RULE_FIELD_GROUPS } from './ruleFields';
import { createRule } from './rules';
import { useRuleFields } from './useRuleFields';

interface RuleFieldSheetProps extends SheetControl {
  /** Receives a rule without a value for the chosen field. */
  onCreate: (rule: SegmentRule) => void;
}

export function RuleFieldSheet({ isOpen, onClose, onCreate }: RuleFieldSheetProps): ReactNode {
  const { t } = useTranslation('segments');
  const { definitions } = useRuleFields();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('rules.field')}>
      {RULE_FIELD_GROUPS.map((group) => {
        const groupDefinitions = definitions.filter((definition) => definition.group === group);
        if (groupDefinitions.length === 0) return null;
        return (
          <Field key={group} label={t(`rules.groups.${group}`)}>
            <ChipGroup>
              {groupDefinitions.map((definition) => (
                <Chip
                  key={definition.customFieldId ?? definition.field}
                  label={definition.label}
                  icon={definition.icon}
                  onPress={() => {
                    onClose();
                    onCreate(createRule(definition));
                  }}
                />
              ))}
            </ChipGroup>
          </Field>
        );
      })}
    </Sheet>
  );
}
