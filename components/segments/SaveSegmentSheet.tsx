import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import type { RuleSet, SegmentResponse } from '@/services/api/generated';

import { summarizeRuleSet } from './ruleSummary';
import { SegmentNameField } from './SegmentNameField';
import { useRuleFields } from './useRuleFields';
import { useSegmentForm } from './useSegmentForm';

interface SaveSegmentFormProps {
  ruleSet: RuleSet;
  onSaved: (segment: SegmentResponse) => void;
}

/** Asks for a name under which to save finished rules. */
export function SaveSegmentSheet({
  isOpen,
  onClose,
  ...form
}: SheetControl & SaveSegmentFormProps): ReactNode {
  const { t } = useTranslation('segments');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('filter.saveAsSegment')}>
      <SaveSegmentForm {...form} />
    </Sheet>
  );
}

function SaveSegmentForm({ ruleSet, onSaved }: SaveSegmentFormProps): ReactNode {
  const { t } = useTranslation('segments');
  const { getDefinition } = useRuleFields();
  const form = useSegmentForm(ruleSet, onSaved);
  return (
    <>
      <Notice
        tone="blue"
        icon="pie-chart-outline"
        message={summarizeRuleSet(ruleSet, getDefinition)}
      />
      <SegmentNameField {...form.bindField('name')} autoFocus onSubmitEditing={form.submitForm} />
      <Button label={t('segment.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
