import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormScroll } from '@/components/form/FormScroll';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRuleMatches } from '@/hooks/useRuleMatches';
import { deleteSegmentMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

import { MatchCount } from './MatchCount';
import { MatchingContactsSheet } from './MatchingContactsSheet';
import { RuleEditor } from './RuleEditor';
import { findRuleError } from './rules';
import { SegmentNameField } from './SegmentNameField';
import { useRuleFields } from './useRuleFields';
import { type SegmentDraft, useSegmentForm } from './useSegmentForm';

export function SegmentBuilder({ segment }: { segment: SegmentDraft }): ReactNode {
  const { t } = useTranslation(['segments', 'common']);
  const { id, name } = segment;
  const form = useSegmentForm(segment, closeScreen);
  const { getDefinition } = useRuleFields();
  const { match, rules } = form.values.ruleSet;
  const completeRules = rules.filter((rule) => !findRuleError(rule, getDefinition(rule)));
  const matches = useRuleMatches({ match, rules: completeRules });
  const contactsSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const deletion = useMutation({
    ...deleteSegmentMutation(),
    onSuccess: () => {
      deleteSheet.onClose();
      showToast({ message: t('segment.deleted') });
      closeScreen();
    },
  });

  return (
    <Screen>
      <StackHeader
        title={name ?? t('segment.new')}
        subtitle={t('segment.subtitle')}
        actions={
          id && (
            <IconButton
              icon="trash-outline"
              label={t('segment.delete')}
              variant="outlined"
              onPress={deleteSheet.onOpen}
            />
          )
        }
      >
        <MatchCount {...matches} />
      </StackHeader>
      <FormScroll
        footer={
          <>
            <Button
              label={t('segment.seeContacts')}
              variant="secondary"
              onPress={contactsSheet.onOpen}
            />
            <Button
              label={t('segment.save')}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <Card className="mt-1 p-3">
          <SegmentNameField {...form.bindField('name')} />
        </Card>
        <RuleEditor {...form.bindField('ruleSet')} />
      </FormScroll>
      <MatchingContactsSheet {...contactsSheet} query={matches.contactsQuery} />
      {id && (
        <ConfirmSheet
          {...deleteSheet}
          icon="trash-outline"
          title={t('segment.deleteTitle', { name })}
          message={t('segment.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ path: { segment_id: id } })}
        />
      )}
      <DiscardGuard
        isEnabled={form.dirty && !form.isSubmitting && !deletion.isPending && !deletion.isSuccess}
      />
    </Screen>
  );
}
