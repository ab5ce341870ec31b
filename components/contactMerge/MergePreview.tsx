import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { Notice } from '@/components/common/Notice';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { listCustomValueTexts } from '@/components/customFields/customValues';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useMergePreview } from '@/hooks/useContactPreviews';
import { useCustomFields } from '@/hooks/useCustomFields';
import type { ContactSummary } from '@/services/api/generated';
import { formatContactAddresses, listContactAddresses } from '@/utils/contactAddresses';

export function MergePreview({
  source,
  targetId,
}: {
  source: ContactSummary;
  targetId: string;
}): ReactNode {
  const { t } = useTranslation('contacts');
  const { country } = useWorkspace();
  const customFields = useCustomFields() ?? [];
  const { data: merged, error, refetch } = useMergePreview({ sourceId: source.id, targetId });

  if (!merged && error)
    return <ErrorState error={error} subject={t('merge.previewSubject')} onRetry={refetch} />;
  if (!merged)
    return (
      <Skeleton>
        <SkeletonRows rowCount={3} />
      </Skeleton>
    );
  const droppedAddresses = formatContactAddresses(
    {
      email: source.email === merged.email ? null : source.email,
      phone: source.phone === merged.phone ? null : source.phone,
    },
    country,
  );
  return (
    <>
      <Notice tone="green" icon="checkmark-circle" message={t('merge.history')} />
      {droppedAddresses !== '' && (
        <Notice
          tone="amber"
          icon="information-circle"
          message={t('merge.dropped', { values: droppedAddresses })}
        />
      )}
      {(merged.emailOptOut || merged.smsOptOut) && (
        <Notice tone="amber" icon="shield-checkmark" message={t('merge.optOutKept')} />
      )}
      <RowGroup>
        <LabeledValue label={t('fields.name')} value={merged.displayName} />
        {listContactAddresses(merged, country).map(({ field, text }) => (
          <LabeledValue key={field} label={t(`fields.${field}`)} value={text} />
        ))}
        <LabeledValue label={t('fields.stage')} value={t(`stages.${merged.stage}`)} />
        {merged.tags.length > 0 && (
          <LabeledValue label={t('fields.tags')} value={merged.tags.join(', ')} />
        )}
        {merged.source !== '' && <LabeledValue label={t('fields.source')} value={merged.source} />}
        {listCustomValueTexts(customFields, merged.customValues).map((text) => (
          <LabeledValue key={text.label} {...text} />
        ))}
      </RowGroup>
    </>
  );
}
