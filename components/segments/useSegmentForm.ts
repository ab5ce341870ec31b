import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Form, useForm } from '@/hooks/useForm';
import type { RuleSet, SegmentResponse } from '@/services/api/generated';
import {
  createSegmentMutation,
  updateSegmentMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';

import { findRuleError } from './rules';
import { useRuleFields } from './useRuleFields';

interface SegmentFormValues {
  name: string;
  ruleSet: RuleSet;
}

/** A saved segment, or the starting rules of a new one. */
export type SegmentDraft = RuleSet & Partial<Pick<SegmentResponse, 'id' | 'name'>>;

export function useSegmentForm(
  { id, name = '', match = 'all', rules }: SegmentDraft,
  onSaved: (segment: SegmentResponse) => void,
): Form<SegmentFormValues> {
  const { t } = useTranslation('segments');
  const { getDefinition } = useRuleFields();
  const [newId] = useState(createId);
  const creation = useMutation(createSegmentMutation());
  const update = useMutation(updateSegmentMutation());

  return useForm<SegmentFormValues>({
    initialValues: { name, ruleSet: { match, rules } },
    validate: (values) => {
      const errors: Record<string, string> = {};
      if (!values.name.trim()) errors.name = t('segment.nameRequired');
      if (values.ruleSet.rules.some((rule) => findRuleError(rule, getDefinition(rule))))
        errors.ruleSet = t('errors.invalid_rule');
      return errors;
    },
    onSubmit: async (values) => {
      const body = { name: values.name, ...values.ruleSet };
      const segment = id
        ? await update.mutateAsync({ path: { segment_id: id }, body })
        : await creation.mutateAsync({ body: { id: newId, ...body } });
      showToast({ message: t('segment.saved') });
      onSaved(segment);
    },
  });
}
