import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/AddButton';
import { AppText } from '@/components/common/AppText';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import type { RuleSet, SegmentRule } from '@/services/api/generated';

import { RuleCard } from './RuleCard';
import { RuleFieldSheet } from './RuleFieldSheet';
import { findRuleError } from './rules';
import { useRuleFields } from './useRuleFields';

const MAX_RULE_COUNT = 50;

/** Edits a rule set. While `error` is set, each incomplete rule says what it needs. */
export function RuleEditor({
  value,
  onChange,
  error,
  scrollRequest,
}: FieldBinding<RuleSet>): ReactNode {
  const { t } = useTranslation('segments');
  const { getDefinition } = useRuleFields();
  const fieldSheet = useDisclosure();
  const { match = 'all', rules } = value;
  const ruleErrors = error ? rules.map((rule) => findRuleError(rule, getDefinition(rule))) : [];

  function setRules(changedRules: SegmentRule[]): void {
    onChange({ match, rules: changedRules });
  }

  return (
    <View className="gap-2">
      <SegmentedControl
        label={t('rules.match')}
        options={[
          { value: 'all', label: t('rules.matchAll') },
          { value: 'any', label: t('rules.matchAny') },
        ]}
        value={match}
        onChange={(changedMatch) => onChange({ match: changedMatch, rules })}
      />
      {rules.map((rule, index) => (
        <RuleCard
          key={index}
          position={index + 1}
          definition={getDefinition(rule)}
          value={rule}
          error={ruleErrors[index]}
          scrollRequest={index === ruleErrors.findIndex(Boolean) ? scrollRequest : undefined}
          onChange={(changed) => setRules(rules.map((other) => (other === rule ? changed : other)))}
          onRemove={() => setRules(rules.filter((other) => other !== rule))}
        />
      ))}
      {rules.length < MAX_RULE_COUNT && (
        <AddButton label={t('rules.add')} onPress={fieldSheet.onOpen} />
      )}
      {rules.length === 0 && (
        <AppText variant="caption" className="text-center">
          {t('rules.none')}
        </AppText>
      )}
      <RuleFieldSheet {...fieldSheet} onCreate={(rule) => setRules([...rules, rule])} />
    </View>
  );
}
