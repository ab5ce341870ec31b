import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { StackHeader } from '@/components/common/Header';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ContactSummary } from '@/services/api/generated';
import { mergeContactsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { listContactAddresses } from '@/utils/contactAddresses';

import { MergePreview } from './MergePreview';

interface MergeReviewProps {
  contact: ContactSummary;
  duplicate: ContactSummary;
  onBack: () => void;
}

export function MergeReview({ contact, duplicate, onBack }: MergeReviewProps): ReactNode {
  const { t } = useTranslation('contacts');
  const { country } = useWorkspace();
  const [targetId, setTargetId] = useState(contact.id);
  const [target, source] = targetId === contact.id ? [contact, duplicate] : [duplicate, contact];
  const confirmation = useDisclosure();
  const merge = useMutation({
    ...mergeContactsMutation(),
    onSuccess: ({ id }) => {
      confirmation.onClose();
      showToast({ message: t('merge.done') });
      router.dismissTo(`/contact/${id}`);
    },
  });
  useAndroidBack(!confirmation.isOpen, onBack);

  return (
    <Screen>
      <StackHeader title={t('merge.title')} subtitle={t('merge.reviewSubtitle')} onBack={onBack} />
      <ScreenScroll>
        <Section title={t('merge.keep')}>
          <RowGroup>
            {[contact, duplicate].map((candidate) => (
              <ChoiceRow
                key={candidate.id}
                title={candidate.displayName}
                subtitle={listContactAddresses(candidate, country)
                  .map(({ text }) => text)
                  .join('\n')}
                isSelected={candidate.id === targetId}
                onPress={() => setTargetId(candidate.id)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('merge.result')}>
          <MergePreview source={source} targetId={targetId} />
        </Section>
      </ScreenScroll>
      <ScreenFooter>
        <Button label={t('merge.change')} variant="secondary" onPress={onBack} />
        <Button label={t('merge.submit')} onPress={confirmation.onOpen} />
      </ScreenFooter>
      <ConfirmSheet
        {...confirmation}
        icon="git-merge-outline"
        tone="violet"
        title={t('merge.confirmTitle', { name: target.displayName })}
        message={t('merge.confirmMessage')}
        confirmLabel={t('merge.confirm')}
        isLoading={merge.isPending}
        onConfirm={() => merge.mutate({ body: { sourceId: source.id, targetId } })}
      />
    </Screen>
  );
}
