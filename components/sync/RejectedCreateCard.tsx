import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useDuplicateMatches } from '@/hooks/useContactPreviews';
import { useLoggedEdits } from '@/hooks/usePendingEdits';
import { getContactOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { LoggedEdit } from '@/services/offline/editLog';
import {
  buildMergeEdits,
  collectRejectedCreate,
  type RejectedCreate,
} from '@/services/offline/rejectedCreates';

import { RejectedEditCard } from './RejectedEditCard';
import { useResubmission } from './useResubmission';

export function RejectedCreateCard({
  entry,
  errorCode,
}: {
  entry: LoggedEdit;
  errorCode: string;
}): ReactNode {
  const rejectedCreate = collectRejectedCreate(entry, useLoggedEdits());
  const { entries, create, notes } = rejectedCreate;
  const [duplicate] = useDuplicateMatches({
    email: create.contact.email,
    excludedId: create.contact.id,
  });
  return (
    <RejectedEditCard entries={entries} edit={create} laterEdits={notes} errorCode={errorCode}>
      {duplicate && <MergeAction rejectedCreate={rejectedCreate} targetId={duplicate.contact.id} />}
    </RejectedEditCard>
  );
}

function MergeAction({
  rejectedCreate,
  targetId,
}: {
  rejectedCreate: RejectedCreate;
  targetId: string;
}): ReactNode {
  const { t } = useTranslation('sync');
  const target = useQuery(getContactOptions({ path: { contact_id: targetId } })).data;
  const { resubmitEdits, isResubmitting } = useResubmission(rejectedCreate.entries);
  if (!target) return null;
  return (
    <>
      <AppText variant="secondary">{t('rejected.mergeHint', { name: target.displayName })}</AppText>
      <Button
        label={t('rejected.merge')}
        icon="git-merge-outline"
        isLoading={isResubmitting}
        onPress={() => resubmitEdits(buildMergeEdits(rejectedCreate, target))}
      />
    </>
  );
}
